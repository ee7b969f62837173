export const settings = {
  sections: { sync: 'Sync', app: 'App' },
  system: 'System',
  backgroundSync: {
    title: 'Background sync',
    accessOff: {
      title: 'Background access is off',
      description: 'Allow it in Health Connect to sync while Vitalume is closed.',
    },
    notes: {
      ios: 'iOS decides when Vitalume runs in the background: steps arrive hourly at most, and nothing can be read while your iPhone is locked. Vitalume adds no delay of its own.',
      android:
        'Android decides when Vitalume runs in the background: about every 15 minutes. Vitalume adds no delay of its own.',
      unsupported: 'On this phone, Health Connect can be read only while Vitalume is open.',
    },
  },
  watch: 'Watch',
  watchMetricCount: { one: '{{count}} metric', other: '{{count}} metrics' },
  shortcutsIos: 'Shortcuts and voice',
  shortcutsAndroid: 'Shortcuts',
  language: {
    title: 'Language',
    note: 'Sensor names on your hub follow this language from their next push. Entity IDs, values and units stay the same.',
  },
  units: {
    title: 'Units',
    description: 'Your hub receives the units you choose',
    note: 'After a change, check any automation that compares one of these sensors with a number.',
    groups: {
      weight: 'Weight',
      distance: 'Distance',
      height: 'Height',
      temperature: 'Temperature',
      glucose: 'Glucose',
      water: 'Water',
    },
  },
  appearance: {
    title: 'Appearance',
    options: { system: 'System', dark: 'Dark', light: 'Light' },
    note: 'System switches between dark and light with your phone.',
  },
  demoMode: 'Demo mode',
  pro: { title: 'Vitalume Pro', owned: 'Unlocked', pending: 'Pending', upgrade: 'Upgrade' },
  restorePurchases: 'Restore purchases',
} as const;
