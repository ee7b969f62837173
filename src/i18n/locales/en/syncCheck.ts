export const syncCheck = {
  title: 'Sync check',
  triggers: {
    healthChange: 'New health data',
    foreground: 'App opened',
    launch: 'App started',
    manual: 'Started by you',
    networkChange: 'Network changed',
    retryDue: 'Automatic retry',
    midnight: 'New day',
    backgroundTask: 'In the background',
    settingsChange: 'Settings changed',
    command: 'Shortcut or watch',
  },
  counts: {
    sentCount: '{{count}} sent',
    savedCount: '{{count}} saved',
    failedCount: '{{count}} failed',
    pendingCount: '{{count}} pending',
  },
  background: {
    syncOff: {
      title: 'Background sync is off',
      description: 'Your hub only updates while Vitalume is open.',
      action: 'Turn on',
    },
    accessOff: {
      title: 'Background access is off',
      description: 'Allow it in Health Connect to sync while Vitalume is closed.',
      action: 'Open settings',
    },
  },
} as const;
