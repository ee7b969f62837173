export const statistics = {
  title: 'Statistics',
  intro: {
    description:
      'Your hub dates a value when it arrives, so a late sync leaves a flat line. Statistics put each value in the hour it was measured.',
    before: 'Sensor alone',
    after: 'With statistics',
  },
  automatic: {
    title: 'Hourly statistics',
    description: 'Automatic and free, from the day you turn a metric on.',
  },
  history: {
    title: 'Add your past',
    description: 'Fill your graphs with the time before you turned each metric on.',
    rangeLabel: 'How far back',
    month: '30 days',
    year: '1 year',
    limitIos: 'Apple Health may share less than a year. Each metric shows how far back it goes.',
    limitAndroid:
      'Health Connect shares a full year only if you allow access to past data. Each metric shows how far back it goes.',
    send: 'Send history',
    unlock: 'Send history with Pro',
    cancelled: 'Stopped. What was sent stays on your hub.',
  },
  hints: {
    notAdministrator:
      'Home Assistant accepts statistics only from an administrator. Your sensors work without them.',
    off: 'What was sent stays on your hub, but its graphs get no new hours.',
    noMetrics: 'Statistics are kept for the metrics you push to your hub.',
    entityConflict:
      'Answer the notice on the Dashboard first, so that your histories stay separate.',
    sendingHistory: 'Keep Vitalume open. If you leave, sending continues later.',
  },
  actions: { changeToken: 'Change token', chooseMetrics: 'Choose metrics' },
  status: {
    notAdministrator: 'Needs an administrator',
    off: 'Statistics are off',
    noMetrics: 'No metrics are turned on',
    entityConflict: 'Another phone uses your sensors',
    sendingHistory: 'Sending history…',
    updating: 'Updating statistics…',
    progress: {
      one: '{{completedCount}} of {{count}} metric',
      other: '{{completedCount}} of {{count}} metrics',
    },
    upToDate: 'Statistics are up to date',
    waiting: 'Waiting for the next sync',
    empty: 'Nothing to send yet',
    incomplete: {
      one: '{{count}} metric was not sent',
      other: '{{count}} metrics were not sent',
    },
    interrupted: 'Statistics are not up to date',
    lastUpdate: 'Last update: {{time}}',
  },
  interruption: {
    suspended: {
      title: 'Sending was paused',
      hint: 'It continues with the next sync while your phone is unlocked.',
    },
    deferred: {
      title: 'Your health data can’t be read right now',
      hint: 'Your phone limits how much apps read at once. Sending continues in about an hour.',
    },
    hubBusy: {
      title: 'Your hub has not saved the last values',
      hint: 'It may be busy or out of storage. Sending continues in about an hour.',
    },
    unexpected: {
      title: 'The last update hit an error',
      hint: 'If it happens again, copy the diagnostics from Sync check.',
    },
  },
  metrics: {
    title: 'Metrics',
    waiting: 'Waiting',
    sending: 'Sending…',
    stored: 'Since {{date}}',
    noData: 'Starts with its next value',
    accessDenied: 'No access. Allow it in your health settings.',
    readFailed: 'Your health data could not be read.',
    idConflict: 'Other data uses this ID. Change the metric’s entity ID.',
    rejected: 'Your hub refused it. Update Home Assistant.',
  },
  find: {
    title: 'Find it in Home Assistant',
    description:
      'Edit a dashboard, add a “Statistics graph” card, and search for a metric’s name. Its statistic has an ID like this:',
  },
} as const;
