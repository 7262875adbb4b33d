import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';
import type { FlightEvent, FlightEventKind } from '@/types/track';

import type { Plot } from './plot';

/** Up for a takeoff, down for a landing, and a diamond for both. */
const MARK_PATHS: Record<FlightEventKind, string | null> = {
  takeoff: 'm0 -7 l6 11 h-12 z',
  fullStop: 'm0 5 l6 -11 h-12 z',
  touchAndGo: 'm0 -6 l5 6 l-5 6 l-5 -6 z',
  goAround: null,
};

/** Clears the replay's scrub bar, which lies on the time axis. */
const MARK_LIFT = 8;

type Props = { plot: Plot; events: FlightEvent[] };

export function EventMarks({ plot, events }: Props): (ReactElement | null)[] {
  const { colors } = useTheme();
  return events.map(({ kind, t }) =>
    MARK_PATHS[kind] === null ? null : (
      <Path
        key={t}
        d={`M${plot.toX(t)} ${plot.bottom - MARK_LIFT} ${MARK_PATHS[kind]}`}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={1.5}
        strokeLinejoin="round"
        testID={`profile-${kind}`}
      />
    )
  );
}
