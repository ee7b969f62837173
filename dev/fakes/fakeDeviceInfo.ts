import type { DeviceInfo } from '@/runtime/Services';

import { version } from '../../package.json';

export const FAKE_DEVICE_INFO: DeviceInfo = {
  manufacturer: 'Apple',
  model: 'iPhone 17',
  osName: 'iOS',
  osVersion: '26.4',
  appVersion: version,
};
