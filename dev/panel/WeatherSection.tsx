import { type ReactElement, useState } from 'react';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';
import { WEATHER_BEHAVIORS, type WeatherBehavior } from '../fakes/createFakeWeatherSource';

export function WeatherSection({ preview }: SectionProps): ReactElement {
  const [selectedBehavior, setSelectedBehavior] = useState<WeatherBehavior>('normal');

  function selectBehavior(behavior: WeatherBehavior): void {
    preview.services.weather.setBehavior(behavior);
    setSelectedBehavior(behavior);
  }

  return (
    <PanelSection title="Next weather requests (try EDDS EDNY LSZH EDDM EDST)">
      {WEATHER_BEHAVIORS.map((behavior) => (
        <PanelButton
          key={behavior}
          label={behavior}
          isSelected={behavior === selectedBehavior}
          onPress={() => selectBehavior(behavior)}
        />
      ))}
    </PanelSection>
  );
}
