import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';
import type { LogbookEntry } from '@/services/logbook/logbookQueries';

import { FlightCard } from './FlightCard';

type Props = {
  entry: LogbookEntry;
  onOpen(flightId: string): void;
  onDelete(entry: LogbookEntry): void;
};

export const SwipeableFlightCard = memo(function SwipeableFlightCard({
  entry,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // FlashList reuses this component for another flight, which must not appear swiped open.
  useEffect(() => {
    if (isSwiped.current) swipeable.current?.close();
  }, [entry.id]);

  /** Neither the end of a swipe nor the tap that closes the row opens the flight. */
  function openFlight(): void {
    if (!isSwiped.current) onOpen(entry.id);
  }

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete(entry);
  }

  // Screen readers use the card's own delete action.
  const renderDeleteButton = (): ReactElement => (
    <Touchable
      aria-hidden
      onPress={requestDeletion}
      style={[styles.deleteButton, { backgroundColor: colors.warning }]}
      testID={`delete-flight-${entry.id}`}>
      <Icon name="trash-outline" color="onWarning" />
      <AppText variant="captionStrong" color="onWarning">
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableClose={() => (isSwiped.current = false)}
        renderRightActions={renderDeleteButton}>
        <FlightCard entry={entry} onPress={openFlight} onDelete={requestDeletion} />
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  deleteButton: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
});
