import * as Location from 'expo-location';

import { DAY_THEME } from '@/constants/theme';
import type { Unsubscribe } from '@/services/createEmitter';
import type { LocationSource } from '@/services/location/LocationSource';
import type { LocationAccess } from '@/types/position';

import { LOCATION_TASK_NAME } from './locationTask';
import { toFix } from './toFix';

/** Without the intervals, Android filters by distance and starves the landing detection. */
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** On the scale from 0 to 3, this means an uncertainty below 35°. */
const MIN_COMPASS_ACCURACY = 2;

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (!permission.granted) {
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'precise' : 'approximate';
}

/** A watch that fails to start delivers nothing, which the screens show as an unknown value. */
function toUnsubscribe(starting: Promise<Location.LocationSubscription>): Unsubscribe {
  const subscription = starting.catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}

export function createLocationSource(): LocationSource {
  return {
    getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

    watchFixes: (listener) =>
      toUnsubscribe(
        Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
          listener(toFix(location, 'foregroundWatch'))
        )
      ),

    watchCompass: (listener) =>
      toUnsubscribe(
        Location.watchHeadingAsync(({ magHeading, accuracy }) =>
          listener(accuracy >= MIN_COMPASS_ACCURACY && magHeading >= 0 ? magHeading : null)
        )
      ),

    startBackgroundUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        activityType: Location.ActivityType.Airborne,
        // The native default is true, whatever the typings say.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: DAY_THEME.colors.accent,
        },
      }),

    async stopBackgroundUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
