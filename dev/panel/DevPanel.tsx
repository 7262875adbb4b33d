import { NIGHT_THEME } from '@/constants/theme';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { ApproachSection } from './ApproachSection';
import { FlightSection } from './FlightSection';
import { HealthSection } from './HealthSection';
import { LogbookSection } from './LogbookSection';
import type { SectionProps } from './PanelControls';
import { TilesSection } from './TilesSection';
import { WatchSection } from './WatchSection';
import { WeatherSection } from './WeatherSection';

/** A bar above the app. It takes its own row, so that it covers none of the app's controls. */
export function DevPanel({ preview }: SectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.panel}>
      <Pressable role="button" onPress={() => setIsOpen(!isOpen)} testID="dev-panel-toggle">
        <Text style={styles.barText}>Simulator {isOpen ? '▴' : '▾'}</Text>
      </Pressable>
      <ScrollView style={!isOpen && styles.hidden} contentContainerStyle={styles.sections}>
        <FlightSection preview={preview} />
        <ApproachSection preview={preview} />
        <TilesSection preview={preview} />
        <LogbookSection preview={preview} />
        <WatchSection preview={preview} />
        <HealthSection preview={preview} />
        <WeatherSection preview={preview} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '42%', backgroundColor: NIGHT_THEME.colors.background },
  barText: {
    padding: 5,
    color: NIGHT_THEME.colors.secondaryText,
    fontSize: 12,
    textAlign: 'center',
  },
  hidden: { display: 'none' },
  sections: { gap: 12, padding: 12 },
});
