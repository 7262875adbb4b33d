import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import type { AirspaceSource } from '@/types/airspace';

import { AIRSPACE_QUERY_KEY, useAirspaceRepository } from '../AirspaceRepositoryContext';
import { RemoveSourceDialog } from './RemoveSourceDialog';
import { SourceRow } from './SourceRow';

type Props = { onImport(replacedSourceId?: number): void };

export function AirspaceSourceList({ onImport }: Props): ReactElement {
  const { t } = useTranslation();
  const repository = useAirspaceRepository();
  const [sourceToRemove, setSourceToRemove] = useState<AirspaceSource | null>(null);
  const {
    data: sources,
    isError,
    refetch,
  } = useQuery({
    queryKey: [AIRSPACE_QUERY_KEY, 'sources'],
    queryFn: repository.listSources,
  });
  if (isError) return <LoadErrorView onRetry={refetch} />;
  if (!sources) return <LoadingView />;

  const importedSources = sources.filter(({ origin }) => origin === 'imported');
  const bundledSources = sources.filter(({ origin }) => origin === 'bundled');
  return (
    <ScrollContent>
      {sources.length === 0 && (
        <Notice
          tone="caution"
          icon="warning"
          title={t('airspace.sources.emptyTitle')}
          message={t('airspace.sources.emptyMessage')}
          testID="airspace-sources-empty"
        />
      )}
      <InfoCard
        icon="layers-outline"
        title={t('airspace.import.title')}
        message={t('airspace.import.message')}>
        <Button
          icon="download-outline"
          label={t('airspace.import.action')}
          onPress={onImport}
          testID="airspace-import"
        />
      </InfoCard>
      {importedSources.length > 0 && (
        <ListSection title={t('airspace.sources.imported')}>
          {importedSources.map((source) => (
            <SourceRow key={source.id} source={source}>
              <Button
                variant="tinted"
                label={t('airspace.sources.replace')}
                onPress={() => onImport(source.id)}
                style={styles.action}
                testID="airspace-source-replace"
              />
              <Button
                variant="danger"
                label={t('airspace.sources.remove')}
                onPress={() => setSourceToRemove(source)}
                style={styles.action}
                testID="airspace-source-remove"
              />
            </SourceRow>
          ))}
        </ListSection>
      )}
      {bundledSources.length > 0 && (
        <ListSection
          title={t('airspace.sources.bundled')}
          footnote={t('airspace.sources.bundledFootnote')}>
          {bundledSources.map((source) => (
            <SourceRow key={source.id} source={source} />
          ))}
        </ListSection>
      )}
      {sourceToRemove && (
        <RemoveSourceDialog source={sourceToRemove} onClose={() => setSourceToRemove(null)} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
