import * as Location from 'expo-location';
import { Dimensions, PermissionsAndroid, Platform } from 'react-native';

import { DAY_THEME } from '@/constants/theme';
import type { Unsubscribe } from '@/services/createEmitter';
import type { LocationSource } from '@/services/location/LocationSource';
import type { Fix, LocationAccess } from '@/types/position';

import { LOCATION_TASK_NAME } from './locationTask';
import { toFix } from './toFix';

/** Without the intervals, Android filters by distance and starves the landing detection. */
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** Otherwise Android asks to turn network location on, and refuses GPS if the user declines. */
const WATCH_OPTIONS = { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false };

const WATCH_RESTART_DELAY_MS = 2000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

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

async function requestAccess(): Promise<LocationAccess> {
  const permission = await Location.requestForegroundPermissionsAsync();
  // Android hides the recording's notification without this. A recording can start in flight,
  // where a prompt would cover the map, so it is requested here.
  if (
    permission.granted &&
    Platform.OS === 'android' &&
    Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL
  ) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return toAccess(permission);
}

function toUnsubscribe(
  starting: Promise<Location.LocationSubscription>,
  onStartError?: () => void
): Unsubscribe {
  const subscription = starting.catch(() => onStartError?.());
  return () => void subscription.then((started) => started?.remove());
}

/** On iOS, any Core Location error but `locationUnknown` ends the watch, so it is started again. */
function watchFixes(listener: (fix: Fix) => void): Unsubscribe {
  let isStopped = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatch = startWatch();

  function startWatch(): Unsubscribe {
    const starting = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => listener(toFix(location, 'foregroundWatch')),
      scheduleRestart
    );
    return toUnsubscribe(starting, scheduleRestart);
  }

  function scheduleRestart(): void {
    if (isStopped) return;
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      stopWatch = startWatch();
    }, WATCH_RESTART_DELAY_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(restartTimer);
    stopWatch();
  };
}

/**
 * Both platforms report where the handset's top edge points. In landscape that is 90° left or right
 * of the screen's top, and React Native does not say which.
 */
function toCompassHeadingDeg({
  magHeading,
  accuracy,
}: Location.LocationHeadingObject): number | null {
  const { width, height } = Dimensions.get('screen');
  const isValid = accuracy >= MIN_COMPASS_ACCURACY && magHeading >= 0 && width <= height;
  return isValid ? magHeading : null;
}

export function createLocationSource(): LocationSource {
  return {
    getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess,
    watchFixes,

    watchCompass: (listener) =>
      toUnsubscribe(
        Location.watchHeadingAsync((heading) => listener(toCompassHeadingDeg(heading)))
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
