import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';

type Props = { hazards: string[]; otherWeather?: string[]; testID: string };

export function WeatherBadges({ hazards, otherWeather = [], testID }: Props): ReactElement | null {
  if (hazards.length + otherWeather.length === 0) return null;
  return (
    <View style={styles.badges} testID={testID}>
      {hazards.map((label) => (
        <Badge key={label} label={label} tone="caution" icon="warning" />
      ))}
      {otherWeather.map((label, index) => (
        <Badge key={index} label={label} tone="neutral" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
