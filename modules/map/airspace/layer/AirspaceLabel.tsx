import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { estimateTextWidth } from '../../symbols/estimateTextWidth';
import { HaloText } from '../../symbols/HaloText';

export const LABEL_HEIGHT = 30;
const CODE_FONT_SIZE = 12;
const LIMIT_FONT_SIZE = 10.5;
const GAP = 2;

export type LabelTexts = { code: string; ceiling: string; floor: string };

function getFractionWidth({ ceiling, floor }: LabelTexts): number {
  return Math.max(
    estimateTextWidth(ceiling, LIMIT_FONT_SIZE),
    estimateTextWidth(floor, LIMIT_FONT_SIZE)
  );
}

export function getLabelWidth(texts: LabelTexts): number {
  return estimateTextWidth(texts.code, CODE_FONT_SIZE) + GAP + getFractionWidth(texts);
}

type Props = { texts: LabelTexts; color: string };

/** The class or designator, beside the ceiling over the floor. */
export function AirspaceLabel({ texts, color }: Props): ReactElement {
  const width = getLabelWidth(texts);
  const fractionLeft = width - getFractionWidth(texts);
  const fractionCenter = (fractionLeft + width) / 2;
  const middle = LABEL_HEIGHT / 2;
  return (
    <Svg width={width} height={LABEL_HEIGHT}>
      <HaloText
        x={fractionLeft - GAP - 2}
        y={middle + 4}
        fontSize={CODE_FONT_SIZE}
        color={color}
        textAnchor="end">
        {texts.code}
      </HaloText>
      <HaloText x={fractionCenter} y={middle - 3.5} fontSize={LIMIT_FONT_SIZE} color={color}>
        {texts.ceiling}
      </HaloText>
      <HaloText x={fractionCenter} y={middle + 11.5} fontSize={LIMIT_FONT_SIZE} color={color}>
        {texts.floor}
      </HaloText>
      <Line x1={fractionLeft + 1} x2={width - 1} y1={middle} y2={middle} stroke={color} />
    </Svg>
  );
}
