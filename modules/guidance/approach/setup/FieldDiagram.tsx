import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import type { RunwayEnd } from '@/aviation/approach/runwayEnds';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/providers/ThemeContext';
import type { ScreenPoint } from '@/types/mapScene';

import { type DiagramEnd, layOutDiagram, TAG_SIZE } from './layOutDiagram';

const NORTH_SYMBOL = 'N';
/** With more ends than this, runways lie close together and are drawn narrower. */
const MAX_END_COUNT_FOR_WIDE_RUNWAYS = 4;

type Props = { ends: RunwayEnd[]; selectedIdent: string | null; onSelect(ident: string): void };

function toLine(from: ScreenPoint, to: ScreenPoint): Record<'x1' | 'y1' | 'x2' | 'y2', number> {
  return { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

/** The runways to scale, north up, with a tag at each end that selects it. */
export function FieldDiagram({ ends, selectedIdent, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  const { isShort } = useWindowLayout();
  const [width, setWidth] = useState(0);
  const isDense = ends.length > MAX_END_COUNT_FOR_WIDE_RUNWAYS;
  const height = (isShort ? 170 : 210) + (isDense ? 70 : 0);
  const diagramEnds = useMemo(
    () => (width > 0 ? layOutDiagram(ends, { width, height }) : []),
    [ends, width, height]
  );
  const isSelected = ({ end }: DiagramEnd): boolean => end.runway.endIdent === selectedIdent;
  const selected = diagramEnds.find(isSelected);
  const taggedEnds = diagramEnds.filter((item) => !item.isTagCrowded && !isSelected(item));
  const runwayWidth = isDense ? 7 : 14;
  const ground = isNight ? colors.background : colors.mapGround;
  const pavement = isNight ? colors.secondaryText : colors.instrumentDivider;

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.diagram, { height, backgroundColor: ground }]}
      testID="field-diagram">
      <Svg width={width} height={height} aria-hidden>
        {diagramEnds.map(({ end, start, finish, tag, isTagCrowded }) => (
          <G key={end.runway.endIdent}>
            {!isTagCrowded && (
              <Line {...toLine(tag, start)} stroke={colors.secondaryText} strokeDasharray="2 3" />
            )}
            <Line
              {...toLine(start, finish)}
              stroke={pavement}
              strokeWidth={runwayWidth}
              strokeOpacity={end.source === 'estimated' ? 0.25 : 1}
            />
          </G>
        ))}
        {diagramEnds
          .filter(({ end }) => !isDense && end.source !== 'estimated')
          .map(({ end, threshold, start, finish }) => (
            <Line
              key={end.runway.endIdent}
              {...toLine(threshold, { x: (start.x + finish.x) / 2, y: (start.y + finish.y) / 2 })}
              stroke={ground}
              strokeWidth={1.2}
              strokeDasharray="7 6"
            />
          ))}
        {selected && (
          <>
            <Line
              {...toLine(selected.tag, selected.threshold)}
              stroke={colors.accent}
              strokeWidth={3}
            />
            <Path
              d="M0 -9 9 8 0 3.5 -9 8Z"
              transform={`translate(${selected.threshold.x} ${selected.threshold.y}) rotate(${selected.end.data.courseTrueDeg})`}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
      <View aria-hidden style={styles.north}>
        <Icon name="caret-up" size={12} color="secondaryText" />
        <AppText variant="label">{NORTH_SYMBOL}</AppText>
      </View>
      {[...taggedEnds, ...(selected ? [selected] : [])].map((item) => {
        const { endIdent } = item.end.runway;
        const backgroundColor = isSelected(item) ? colors.accent : colors.surface;
        return (
          <Touchable
            key={endIdent}
            accessibilityLabel={t('approach.setup.runway', { runway: endIdent })}
            aria-selected={isSelected(item)}
            onPress={() => onSelect(endIdent)}
            style={[styles.touchArea, { left: item.tag.x, top: item.tag.y }]}
            testID={`diagram-end-${endIdent}`}>
            <View style={[styles.tag, { backgroundColor }]}>
              <AppText
                variant="captionStrong"
                color={isSelected(item) ? 'onAccent' : 'accent'}
                allowFontScaling={false}
                numberOfLines={1}>
                {endIdent}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { borderRadius: RADIUS.field, overflow: 'hidden' },
  north: { position: 'absolute', top: 6, left: 10, alignItems: 'center' },
  touchArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {
    width: TAG_SIZE.width - 2,
    height: TAG_SIZE.height - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
