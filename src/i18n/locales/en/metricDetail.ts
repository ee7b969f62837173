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
    totalCaloriesOnly: {
      title: 'No data yet',
      description:
        'Samsung Health and Google Fit write only total calories to Health Connect, not active energy.',
    },
    noDataSource: {
      title: 'Health Connect has no total',
      description: 'Add the app that records this to the data sources in Health Connect.',
    },
    notRequested: {
      title: 'Your trend needs health access',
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
  bloodPressure: { label: 'Blood pressure', systolic: 'Systolic', diastolic: 'Diastolic' },
  paused: {
    title: 'Paused without Pro',
    description: 'Your settings are kept. It syncs again as soon as Pro is active.',
  },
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
    copySensor: 'Copy the ID of {{sensor}}',
    copied: 'Entity ID copied',
  },
  workouts: {
    title: 'Workouts',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
    empty: {
      title: 'No workouts in the last 30 days',
      description: 'They appear here once your watch or an app records one.',
    },
    readFailed: {
      title: 'Workouts can’t be read',
      description: 'Check that Vitalume may read them in your health settings.',
    },
    otherType: 'Workout',
    types: {
      walking: 'Walking',
      running: 'Running',
      hiking: 'Hiking',
      cycling: 'Cycling',
      swimming: 'Swimming',
      rowing: 'Rowing',
      elliptical: 'Elliptical',
      stair_climbing: 'Stair climbing',
      strength_training: 'Strength training',
      interval_training: 'Interval training',
      yoga: 'Yoga',
      pilates: 'Pilates',
      stretching: 'Stretching',
      dancing: 'Dancing',
      martial_arts: 'Martial arts',
      climbing: 'Climbing',
      racket_sports: 'Racket sports',
      team_sports: 'Team sports',
      snow_sports: 'Snow sports',
      water_sports: 'Water sports',
      golf: 'Golf',
      wheelchair: 'Wheelchair',
    },
  },
  log: {
    title: 'Recent syncs',
    emptyTitle: 'No syncs yet',
    emptyDescription: 'Pushes and pulls of this metric appear here.',
  },
} as const;
