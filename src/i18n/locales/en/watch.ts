export const watch = {
  title: 'Watch',
  preview: 'Preview of your watch',
  selection: 'On your watch · {{selectedCount}} of {{maxCount}}',
  selectedMetric: '{{metric}}, position {{position}}',
  lockedMetric: '{{metric}}, needs Pro',
  selectionFull: 'Your watch shows three metrics. Remove one to add another.',
  allowAccess: 'Allow access',
  allowMetricAccess: 'Allow access: {{metric}}',
  status: {
    connected: 'Watch connected',
    notPaired: 'No watch paired',
    appNotInstalled: 'Not installed on your watch',
  },
  statusHints: {
    ios: {
      notPaired: 'Pair an Apple Watch in the Watch app, and these readings will appear on it.',
      appNotInstalled:
        'Open the Watch app on this iPhone and install Vitalume under Available Apps.',
    },
    android: {
      notPaired: 'Pair a Wear OS watch and keep it nearby, and these readings will appear on it.',
      appNotInstalled: 'Open the Play Store on your watch and install Vitalume.',
    },
  },
  /** Drawn on the watch, where a line holds about 20 characters. */
  face: {
    /** A time follows it: "Last push 9:39". */
    lastPush: 'Last push',
    neverPushed: 'Nothing pushed yet',
    sleepTitle: 'Sleep',
    proRequired: 'Needs Pro',
    unavailable: 'Not available',
    noMetrics: 'Choose metrics in Vitalume’s settings on your phone.',
    age: {
      now: 'now',
      minutes: '{{count}} min ago',
      hours: '{{count}} h ago',
      days: '{{count}} d ago',
    },
  },
} as const;
