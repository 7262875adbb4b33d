import type { LayoutChangeEvent } from 'react-native';

/** What the map screen passes through a panel to its `BottomPanel`. */
export type PanelProps = {
  maxHeight?: number;
  onClose(): void;
  onLayout(event: LayoutChangeEvent): void;
};
