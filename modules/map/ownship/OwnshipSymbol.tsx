import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

export const OWNSHIP_SIZE = 44;

type Props = { color: string; outlineColor: string; hasDirection: boolean };

/** An arrow that points up, or a dot while the direction is unknown. */
export function OwnshipSymbol({ color, outlineColor, hasDirection }: Props): ReactElement {
  const paint = { fill: color, stroke: outlineColor, strokeWidth: 2.5 };
  return (
    <Svg width={OWNSHIP_SIZE} height={OWNSHIP_SIZE} viewBox="-22 -22 44 44">
      {hasDirection ? (
        <Path d="M0 -19 L13 16 L0 8 L-13 16 Z" strokeLinejoin="round" {...paint} />
      ) : (
        <Circle r={9} {...paint} />
      )}
    </Svg>
  );
}
