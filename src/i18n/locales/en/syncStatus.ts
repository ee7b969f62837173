export const syncStatus = {
  pushToggle: 'Push {{metric}}',
  entityBound:
    'The binding “{{bindingName}}” reads this entity, so pushing to it would create a loop.',
  entityShared: '{{metric}} already uses this entity.',
  upToDate: 'Your home is up to date',
  withPending: '{{cause}} — {{count}} pending',
  metricAndOthers: '{{metric}} and {{count}} more',
  hubCauses: {
    offline: { title: 'Offline', hint: 'Sends as soon as you are back online.' },
    unreachable: { title: 'Hub unreachable', hint: 'Check that your hub is running.' },
    awayFromHome: {
      title: 'Away from home',
      hint: 'Sends as soon as you are on your home network.',
    },
    unauthorized: {
      title: 'Token rejected',
      hint: 'Nothing is sent until your hub accepts a token.',
    },
  },
  /** {{metrics}} is a metric's name, or `metricAndOthers`. */
  causes: {
    storageFailed: {
      title: 'Vitalume can’t save its progress',
      hint: 'Free up storage on your phone to sync again.',
    },
    unexpected: {
      title: 'The last sync hit an error',
      hint: 'If it happens again, copy the diagnostics from Sync check.',
    },
    entityConflict: {
      title: 'Another phone uses your sensors',
      hint: 'On hold until you decide: {{metrics}}.',
    },
    failed: { title: 'Some readings didn’t sync', hint: 'Failed: {{metrics}}.' },
    readFailed: { title: 'Some health data can’t be read', hint: 'Not read: {{metrics}}.' },
    pending: {
      title: 'Waiting for your hub — {{count}} pending',
      hint: 'Vitalume tries again by itself.',
    },
    deviceLocked: {
      title: 'Waiting for your health data',
      hint: 'It can’t be read while your phone is locked.',
    },
    deferred: {
      title: 'Waiting for your health data',
      hint: 'Your phone postponed the read. Vitalume tries again soon.',
    },
    accessDenied: { title: 'No access', hint: 'Allow in your health settings: {{metrics}}.' },
    outOfRange: {
      title: { one: '{{count}} reading was skipped', other: '{{count}} readings were skipped' },
      hint: 'Outside the plausible range: {{metrics}}.',
    },
    earlierDate: {
      title: { one: '{{count}} total was skipped', other: '{{count}} totals were skipped' },
      hint: 'Your hub already has a later day. Sending resumes at midnight.',
    },
    entityBound: {
      title: 'A binding blocks a push',
      hint: 'Not sent, to avoid a loop: {{metrics}}.',
    },
    entityDisabled: {
      title: 'Disabled on your hub',
      hint: 'Enable in Home Assistant, or turn off here: {{metrics}}.',
    },
    proRequired: {
      title: { one: '{{count}} metric is paused', other: '{{count}} metrics are paused' },
      hint: 'Pro is no longer active. Your settings are kept.',
    },
    notSynced: { title: 'Not synced yet', hint: 'The last sync didn’t cover everything.' },
    noData: { title: 'Nothing sent yet', hint: 'New readings are sent as they arrive.' },
    nothingEnabled: { title: 'Nothing to sync', hint: 'Turn on a metric to get started.' },
  },
  actions: {
    retry: 'Retry',
    updateToken: 'Update token',
    addHomeNetwork: 'This is my home network',
    openHubSettings: 'Open hub settings',
    openLog: 'Open sync log',
    openMetric: 'Show metric',
    openMetrics: 'Add a metric',
    openBindings: 'Show bindings',
    openHealthSettings: 'Check access',
    openPaywall: 'See Pro',
    resolveConflict: 'Choose what to do',
  },
  registrationFailed: 'Your phone refused to schedule background sync',
  demoCard: {
    summary: {
      one: '{{count}} metric, 30 days of sample data',
      other: '{{count}} metrics, 30 days of sample data',
    },
    privacy: 'Nothing leaves this phone.',
    exit: 'Exit demo',
  },
  summary: { one: '{{lastSync}} · {{count}} metric', other: '{{lastSync}} · {{count}} metrics' },
  lastSync: {
    never: 'No sync has finished yet',
    justNow: 'Last sync just now',
    seconds: { one: 'Last sync {{count}} second ago', other: 'Last sync {{count}} seconds ago' },
    minutes: { one: 'Last sync {{count}} minute ago', other: 'Last sync {{count}} minutes ago' },
    hours: { one: 'Last sync {{count}} hour ago', other: 'Last sync {{count}} hours ago' },
    days: { one: 'Last sync {{count}} day ago', other: 'Last sync {{count}} days ago' },
  },
  routes: { local: 'Local', remote: 'Remote' },
  cardHint: 'Opens Sync check',
  unreadable: {
    title: 'Some saved data was damaged',
    description:
      'Vitalume kept what it could read. Your health data and your hub are not affected.',
    data: {
      connection: { title: 'Hub connection', hint: 'Check it in Settings, or connect again.' },
      preferences: { title: 'Settings', hint: 'Check your units and language.' },
      entitlement: { title: 'Pro', hint: 'Choose Restore purchases in Settings.' },
      metrics: { title: 'Metrics', hint: 'Check which are on, and their entity IDs.' },
      bindings: { title: 'Bindings', hint: 'Add any that are missing.' },
      log: { title: 'Sync log', hint: 'Some entries are gone.' },
      progress: { title: 'Sync progress', hint: 'Vitalume sends your readings again.' },
    },
  },
} as const;
