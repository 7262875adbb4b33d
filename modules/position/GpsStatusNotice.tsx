import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/providers/ServicesContext';

import { selectGpsStatus } from './positionSelectors';
import { usePosition } from './positionStore';

type Props = { isFloating?: boolean };

/** Says why there is no position, and offers the remedy. */
export function GpsStatusNotice({ isFloating = true }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const status = usePosition(selectGpsStatus);
  const requestAccess = usePosition((state) => state.requestAccess);
  if (status === 'valid') return null;

  const settingsAction = { label: t('position.openSettings'), onPress: device.openAppSettings };
  const appearances = {
    searching: { tone: 'info', icon: 'locate' },
    lost: { tone: 'warning', icon: 'warning' },
    undetermined: {
      tone: 'info',
      icon: 'location',
      action: { label: t('position.allow'), onPress: requestAccess },
    },
    denied: { tone: 'caution', icon: 'location-outline', action: settingsAction },
    disabled: { tone: 'caution', icon: 'location-outline', action: settingsAction },
    approximate: { tone: 'caution', icon: 'location-outline', action: settingsAction },
  } as const;

  return (
    <Notice
      {...appearances[status]}
      title={t(`position.${status}Title`)}
      message={t(`position.${status}Message`)}
      isFloating={isFloating}
      testID="gps-status"
    />
  );
}
