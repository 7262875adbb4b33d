import { type ReactElement, useState } from 'react';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';

export function TilesSection({ preview }: SectionProps): ReactElement {
  const { tiles } = preview.services;
  const [usesRealTiles, setUsesRealTiles] = useState(tiles.getUsesRealTiles);

  function selectTiles(isReal: boolean): void {
    tiles.setUsesRealTiles(isReal);
    setUsesRealTiles(isReal);
  }

  return (
    <PanelSection title="Tiles (applied when the map next moves)">
      <PanelButton label="Grey" isSelected={!usesRealTiles} onPress={() => selectTiles(false)} />
      <PanelButton
        label="Real (needs internet)"
        isSelected={usesRealTiles}
        onPress={() => selectTiles(true)}
      />
    </PanelSection>
  );
}
