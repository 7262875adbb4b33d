import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import { THUMBNAIL_SIZE } from '@/types/flight';

const MARGIN = 22;
const VIEW_BOX = [-MARGIN, -MARGIN, THUMBNAIL_SIZE + 2 * MARGIN, THUMBNAIL_SIZE + 2 * MARGIN].join(
  ' '
);

type Props = { thumbnail: string | null; size: number };

export function TrackThumbnail({ thumbnail, size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.accentTint }]}>
      {thumbnail === null ? (
        <Icon name="airplane-outline" size={24} />
      ) : (
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Polyline
            points={thumbnail}
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
});
