/* eslint-disable @typescript-eslint/no-require-imports -- see createHealthSource */
import { Platform } from 'react-native';

import type { HealthSource } from '@/services/health/HealthSource';

import { createHealthConnectSource } from './createHealthConnectSource';
import { createHealthKitSource } from './createHealthKitSource';

/** Each library looks up its native module when it is evaluated, so only one may be loaded. */
export function createHealthSource(): HealthSource {
  return Platform.OS === 'ios'
    ? createHealthKitSource(require('@kingstinct/react-native-healthkit'))
    : createHealthConnectSource(require('react-native-health-connect'));
}
