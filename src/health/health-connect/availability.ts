import { openURL } from 'expo-linking';
import {
  getSdkStatus,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthStoreAvailability } from '@/health/HealthStore';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Before Android 14, `outdated` also covers a Health Connect app that is not installed. */
export async function getAvailability(): Promise<HealthStoreAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'outdated';
    default:
      return 'missing';
  }
}

export async function openSettings(): Promise<void> {
  if ((await getAvailability()) === 'available') openHealthConnectSettings();
  else await openURL(PLAY_STORE_URL);
}
