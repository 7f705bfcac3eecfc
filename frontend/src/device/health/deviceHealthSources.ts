import { Platform } from 'react-native';

import { createAppleHealthSource } from './appleHealthSource';
import { createHealthConnectSource } from './healthConnectSource';
import type { HealthSource } from './types';

/** Expo Go contains neither native module, so only the production entry imports this list. */
export const deviceHealthSources: HealthSource[] = [
  Platform.OS === 'ios'
    ? createAppleHealthSource(() => import('@kingstinct/react-native-healthkit'))
    : createHealthConnectSource(() => import('react-native-health-connect')),
];
