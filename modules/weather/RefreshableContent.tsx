import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useTheme } from '@/providers/ThemeContext';

import { useRefresh } from './useRefresh';

type Props = PropsWithChildren<{ idents: string[] }>;

/** Refreshes on a pull, and has a button for those who cannot make the gesture. */
export function RefreshableContent({ idents, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useRefresh(idents);
  return (
    <ScrollContent
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={startRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }>
      {children}
      <Button
        label={t('weather.list.refresh')}
        icon="refresh"
        variant="plain"
        isBusy={isRefreshing}
        onPress={startRefresh}
        testID="refresh-weather"
      />
    </ScrollContent>
  );
}
