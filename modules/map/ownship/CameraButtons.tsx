import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { usePosition } from '@/modules/position/positionStore';

import { useCamera } from './cameraStore';

export function CameraButtons(): ReactElement {
  const { t } = useTranslation();
  const isTrackUp = useCamera((state) => state.orientation === 'trackUp');
  const isFollowing = useCamera((state) => state.isFollowing);
  const toggleOrientation = useCamera((state) => state.toggleOrientation);
  const followOwnship = useCamera((state) => state.followOwnship);
  const hasPosition = usePosition((state) => state.lastFix !== null);
  return (
    <>
      <RoundButton
        isFloating
        icon={isTrackUp ? 'compass' : 'compass-outline'}
        label={t(`navigation.controls.${isTrackUp ? 'switchToNorthUp' : 'switchToTrackUp'}`)}
        onPress={toggleOrientation}
        testID="toggle-orientation"
      />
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
