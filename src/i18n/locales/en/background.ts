export const background = {
  notification: {
    channelName: 'Sync problems',
    noRecentSync: {
      title: 'Sync has stopped',
      body: 'Your hub hasn’t been updated for 24 hours. Open Vitalume to see why.',
    },
    tokenRejected: {
      title: 'Your hub signed Vitalume out',
      body: 'Nothing syncs until you connect again. Open Vitalume to fix it.',
    },
  },
  offer: {
    title: 'Know when sync stops',
    description: 'Get one notification if your hub goes a day without a sync.',
    accept: 'Notify me',
    decline: 'No thanks',
    accepted: 'You’ll be notified if sync stops',
  },
  setting: {
    title: 'Notify when sync stops',
    description: 'After a day without a sync, or when your hub signs you out',
    blocked: 'Notifications are off for Vitalume',
  },
  restrictions: {
    title: 'Keep syncing in the background',
    description:
      'Your phone slows down apps that you rarely open. Allow Vitalume to keep your hub up to date anyway.',
    done: 'Done',
    batteryOptimization: {
      title: 'Allow battery use',
      steps: 'Under Battery, set Vitalume to “Unrestricted” or “Don’t optimize”.',
    },
    unusedApp: {
      title: 'Don’t pause when unused',
      steps: 'Turn off “Pause app activity if unused” or “Manage app if unused”.',
    },
    backgroundRefresh: {
      title: 'Allow Background App Refresh',
      steps: 'Turn it on for Vitalume. Low Power Mode turns it off.',
    },
  },
} as const;
