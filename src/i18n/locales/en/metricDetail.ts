export const metricDetail = {
  age: {
    justNow: 'Measured just now',
    minutesAgo: 'Measured {{count}} min ago',
    todaySoFar: 'Today so far',
  },
  syncTimes: {
    measured: 'Measured {{time}}',
    measuredBySource: 'Measured {{time}} by {{source}}',
    measuredByBinding: 'Measured {{time}} by your binding “{{source}}”',
    checked: 'Checked {{time}}',
    sent: 'Sent {{time}}',
    nextRetry: 'Next retry {{time}}',
    waiting: 'Waiting to send',
    notDelivered: 'Not delivered',
  },
  comparison: {
    above: 'Above your 7-day average of {{average}}',
    below: 'Below your 7-day average of {{average}}',
    belowSoFar: 'Below your 7-day average of {{average}} so far',
    equal: 'The same as your 7-day average of {{average}}',
  },
  ranges: { label: 'Time range', '24h': '24 h', '7d': '7 d', '30d': '30 d' },
  chart: {
    titles: {
      latest: { hour: 'Hourly average', day: 'Daily average' },
      daily_sum: { hour: 'Hourly total', day: 'Daily total' },
      night: 'Nightly total',
      timeline: 'Sleep stages',
    },
    period: '{{start}} – {{end}}',
    /** The legend of the dashed line, abbreviated. */
    averageLine: 'Avg',
    averageNight: 'Average per night',
    tooltip: '{{value}} · {{time}}',
    stageTooltip: '{{stage}} · {{duration}}',
    spread: 'Range {{range}}',
    summary:
      'Chart of {{metric}}, {{period}}. Minimum {{min}}, average {{average}}, maximum {{max}}.',
    timelineSummary:
      'Chart of {{metric}}, {{period}}. Bedtime {{bedtime}}, wake time {{wakeTime}}, total {{total}}.',
  },
  statistics: {
    min: 'Min',
    average: 'Average',
    max: 'Max',
    bedtime: 'Bedtime',
    total: 'Total',
    wakeTime: 'Wake time',
  },
  notices: {
    emptyRange: {
      title: 'No data in this period',
      description: 'Your latest reading is older than this.',
    },
    noData: {
      title: 'No data yet',
      description: 'Readings appear here once your phone, your watch or an app records one.',
    },
    noDataOrAccess: {
      title: 'No data yet',
      description: 'If you expected readings here, check that Vitalume is allowed to read them.',
    },
    notRequested: {
      title: 'Allow access to see your trend',
      description: 'Nothing goes to your hub unless “Push to hub” is on.',
    },
    noAccess: {
      title: 'No access',
      description: 'Allow Vitalume to read this metric in your health settings.',
    },
    storeUnavailable: {
      title: 'Health data is not available',
      description: 'Install or update your phone’s health app, then come back.',
    },
    readFailed: {
      title: 'Your health data could not be read',
      description: 'This is usually temporary.',
    },
  },
  allowAccess: 'Allow access',
  locked: {
    title: 'This metric is part of Pro',
    description: 'Unlock it to see its trend and push it to your hub.',
    action: 'Unlock Pro',
  },
  unsupported: {
    title: 'Not available on this phone',
    description: 'Your phone’s health app does not record this metric.',
  },
  pushToHub: 'Push to hub',
  entity: {
    title: 'Hub entity',
    edit: 'Edit hub entity {{entityId}}',
    copy: 'Copy entity ID',
    copied: 'Entity ID copied',
    fieldLabel: 'Entity ID',
    help: 'After a change, update the dashboards and automations that use the old ID.',
    reset: 'Reset to default',
    keepEditing: 'Keep editing',
    conflictHint: 'Choose another entity ID.',
    errors: {
      entityIdEmpty: 'Enter an entity ID',
      entityIdInvalidCharacters: 'Use only a–z, digits, underscores and one dot',
      entityIdInvalidFormat: 'Use two parts joined by one dot',
      entityIdDigitInDomain: 'The part before the dot cannot contain digits',
      entityIdMisplacedUnderscore: 'An underscore cannot be doubled, or start or end a part',
      entityIdTooLong: 'Use at most 255 characters',
    },
    errorHint: 'For example: {{example}}',
    questions: {
      foreign: {
        title: 'This entity already exists on your hub',
        hint: 'It was not created by this phone. Pushing to it overwrites its value.',
        confirm: 'Use it anyway',
      },
      unchecked: {
        title: 'Your hub could not be checked',
        hint: 'If this entity already exists there, pushing to it overwrites its value.',
        confirm: 'Use it anyway',
      },
      discard: {
        title: 'Discard your change?',
        hint: 'The entity ID you typed has not been saved.',
        confirm: 'Discard',
      },
    },
  },
  log: {
    title: 'Recent syncs',
    emptyTitle: 'No syncs yet',
    emptyDescription: 'Pushes and pulls of this metric appear here.',
  },
} as const;
