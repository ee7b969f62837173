export const history = {
  title: 'Send history',
  intro: {
    title: 'Fill the gaps in your graphs',
    description:
      'Your hub dates each reading when it arrives, so a night with a locked phone is a flat line. Send your history hour by hour, and Vitalume keeps it up to date.',
    before: 'Without history',
    after: 'With history',
  },
  range: {
    title: 'How far back',
    month: '30 days',
    year: '1 year',
    scope: {
      one: 'Sends the {{count}} metric you have turned on.',
      other: 'Sends the {{count}} metrics you have turned on.',
    },
    limitIos: 'Apple Health may share less than a year. Each metric shows how far back it goes.',
    limitAndroid:
      'Health Connect shares a full year only if you allow access to past data. Each metric shows how far back it goes.',
  },
  start: 'Send history',
  unlock: 'Unlock with Pro',
  includedWithPro: 'Included with Pro',
  sendAgain: 'Send again',
  updateNow: 'Update now',
  turnOff: 'Turn off',
  stopped: 'Stopped. What was sent stays on your hub.',
  noMetrics: {
    title: 'No metrics are turned on',
    description: 'History is sent for the metrics you push to your hub.',
    action: 'Choose metrics',
  },
  status: {
    sending: 'Sending history…',
    progress: {
      one: '{{completedCount}} of {{count}} metric',
      other: '{{completedCount}} of {{count}} metrics',
    },
    upToDate: 'History is up to date',
    empty: 'No history to send yet',
    incomplete: {
      one: '{{count}} metric was not sent',
      other: '{{count}} metrics were not sent',
    },
    interrupted: 'History is not up to date',
    lastUpdate: 'Last update: {{time}}',
    keepOpen: 'Keep Vitalume open. If you leave, it continues later.',
    schedule: 'Updates after a sync, at most once an hour.',
  },
  interruption: {
    offline: { title: 'You’re offline', hint: 'Sending continues when you’re back online.' },
    suspended: {
      title: 'Sending was paused',
      hint: 'It continues with the next sync while your phone is unlocked.',
    },
    deferred: {
      title: 'Your health data can’t be read right now',
      hint: 'Your phone limits how much apps read at once. Sending continues in about an hour.',
    },
    entityOverwritten: {
      title: 'Another phone uses the same sensors',
      hint: 'Answer the notice on the Dashboard first, so that your histories stay apart.',
    },
  },
  metrics: {
    title: 'Metrics',
    waiting: 'Waiting',
    sending: 'Sending…',
    sent: 'Since {{date}}',
    noData: 'No data in this period',
    noAccess: 'No access. Allow it in your health settings.',
    readFailed: 'Your health data could not be read.',
    idConflict: 'Other data uses this ID. Change the metric’s entity ID.',
    rejected: 'Your hub refused it. Update Home Assistant.',
  },
  find: {
    title: 'Find it in Home Assistant',
    description:
      'Edit a dashboard, add a “Statistics graph” card, and search for a metric’s name. Its history has an ID like this:',
  },
} as const;
