import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { OptionList } from '@/components/ui/OptionList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/providers/FormatterContext';
import { useShowToast } from '@/providers/ToastContext';

import { BYTES_PER_MB, useClearTileCache, useTileCacheSizeBytes } from './useTileCache';
import { CACHE_LIMIT_CHOICES_MB, useMapLayers } from '../mapLayersStore';

export function TileCacheSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const showToast = useShowToast();
  const limitMb = useMapLayers((state) => state.cacheLimitMb);
  const updateOptions = useMapLayers((state) => state.updateOptions);
  const { data: sizeBytes, isError, refetch } = useTileCacheSizeBytes();
  const clearing = useClearTileCache();
  const [isConfirming, setIsConfirming] = useState(false);
  const sizeMb = sizeBytes === undefined ? null : sizeBytes / BYTES_PER_MB;

  function formatMegabytes(megabytes: number | null): string {
    return t('basemap.cache.megabytes', { size: formatNumber(megabytes) });
  }

  function clearCache(): void {
    clearing.mutate(undefined, {
      onSuccess: () => showToast({ tone: 'success', message: t('basemap.cache.cleared') }),
      onError: () => showToast({ tone: 'error', message: t('basemap.cache.clearFailed') }),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      {isError && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('common.loadFailedTitle')}
          action={{ label: t('common.retry'), onPress: refetch }}
          testID="cache-error"
        />
      )}
      <ListSection title={t('basemap.cache.title')} footnote={t('basemap.cache.explanation')}>
        <View style={styles.usage}>
          <View style={styles.sizeRow}>
            <AppText variant="title" testID="cache-size">
              {formatMegabytes(sizeMb && Math.ceil(sizeMb))}
            </AppText>
            <AppText color="secondaryText">
              {t('basemap.cache.ofLimit', { limit: formatMegabytes(limitMb) })}
            </AppText>
          </View>
          <ProgressBar
            fraction={Math.min(1, (sizeMb ?? 0) / limitMb)}
            label={t('basemap.cache.title')}
          />
          <Button
            label={t('basemap.cache.clear')}
            icon="trash-outline"
            variant="tinted"
            isDisabled={sizeMb === 0}
            onPress={() => setIsConfirming(true)}
            testID="clear-cache"
          />
        </View>
      </ListSection>
      <ListSection title={t('basemap.cache.limit')} footnote={t('basemap.cache.limitExplanation')}>
        <OptionList
          options={CACHE_LIMIT_CHOICES_MB.map((value) => ({
            value,
            label: formatMegabytes(value),
          }))}
          value={limitMb}
          onChange={(cacheLimitMb) => updateOptions({ cacheLimitMb })}
          testID="cache-limit"
        />
      </ListSection>
      {isConfirming && (
        <ConfirmDialog
          title={t('basemap.cache.confirmTitle')}
          message={t('basemap.cache.confirmMessage')}
          confirmLabel={t('common.clear')}
          isDestructive
          isBusy={clearing.isPending}
          onConfirm={clearCache}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  usage: { gap: 14, paddingVertical: 14 },
  sizeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
