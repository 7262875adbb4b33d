import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { FONTS } from '@/constants/theme';
import { usePosition } from '@/modules/position/positionStore';

import { useCamera } from './cameraStore';

const NORTH_LETTER = 'N';

export function CameraButtons(): ReactElement {
  const { t } = useTranslation();
  const isTrackUp = useCamera((state) => state.orientation === 'trackUp');
  const isFollowing = useCamera((state) => state.isFollowing);
  const toggleOrientation = useCamera((state) => state.toggleOrientation);
  const followOwnship = useCamera((state) => state.followOwnship);
  const hasPosition = usePosition((state) => state.lastFix !== null);
  return (
    <>
      <View>
        <RoundButton
          isFloating
          icon={isTrackUp ? 'compass' : 'arrow-up'}
          label={t(`navigation.controls.${isTrackUp ? 'switchToNorthUp' : 'switchToTrackUp'}`)}
          onPress={toggleOrientation}
          testID="toggle-orientation"
        />
        {!isTrackUp && (
          <AppText aria-hidden color="accent" style={styles.northLetter}>
            {NORTH_LETTER}
          </AppText>
        )}
      </View>
      {hasPosition && (
        <RoundButton
          isFloating
          icon="locate"
          variant={isFollowing ? 'primary' : 'surface'}
          label={t('navigation.controls.recentre')}
          onPress={followOwnship}
          testID="recentre"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  northLetter: {
    position: 'absolute',
    bottom: 1,
    alignSelf: 'center',
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
