import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { PAGE_MARGIN } from '@/constants/theme';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** The scrolling body of a `Screen`, with the page margin and the gap between cards. */
export function ScrollContent({ contentContainerStyle, ...props }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: PAGE_MARGIN, paddingBottom: 24 },
});
