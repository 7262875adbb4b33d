import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { DividedList } from './DividedList';

type Props = PropsWithChildren<{ title?: string; footnote?: string }>;

/** A titled card of rows, as in Settings. */
export function ListSection({ title, footnote, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { marginTop: 8, paddingHorizontal: 4 },
  card: { paddingVertical: 2 },
  footnote: { paddingHorizontal: 4 },
});
