import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeContext';

/** Draws a line between its children. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            style={index > 0 && [styles.divided, { borderTopColor: colors.divider }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
});
