/**
 * Text that the config plugins compile into the native projects. Every Siri phrase contains
 * {{appName}} once and keeps the parameter of its English source. App Intents accepts only string
 * literals, so native/ios repeats the English phrases and summaries; a test compares them. The App
 * Store rejects an intent or entity whose text names Apple, iPhone, iPad or Siri.
 */
export const native = {
  localNetworkUsage: 'Vitalume connects to Home Assistant on your local network.',
  healthReadUsage:
    'Vitalume reads the metrics and workouts you choose to show their trends and send them to your own Home Assistant.',
  healthWriteUsage:
    'Vitalume saves readings from the Home Assistant sensors you choose, such as a scale or a blood pressure cuff.',
  runSync: {
    title: 'Sync now',
    description: 'Sends new readings to Home Assistant and pulls your bindings.',
    phrases: {
      first: 'Sync {{appName}}',
      second: 'Sync now with {{appName}}',
      third: 'Sync my health data with {{appName}}',
    },
  },
  getLatestReading: {
    title: 'Get latest reading',
    description: 'Returns a metric’s latest value, unit and time. Your phone must be unlocked.',
    summary: 'Get latest {{metric}}',
    phrases: {
      first: 'Get my {{metric}} from {{appName}}',
      second: 'Get latest {{metric}} with {{appName}}',
      third: 'Get a reading from {{appName}}',
    },
  },
  pushMetric: {
    title: 'Push metric',
    description: 'Sends a metric’s latest reading to Home Assistant, even if it hasn’t changed.',
    summary: 'Push {{metric}}',
    phrases: {
      first: 'Push my {{metric}} with {{appName}}',
      second: 'Send my {{metric}} with {{appName}}',
      third: 'Push a metric with {{appName}}',
    },
  },
  pullBinding: {
    title: 'Pull binding',
    description: 'Saves a Home Assistant sensor’s new readings to the Health app.',
    summary: 'Pull binding {{binding}}',
    phrases: {
      first: 'Pull {{binding}} with {{appName}}',
      second: 'Pull binding {{binding}} with {{appName}}',
      third: 'Pull a binding with {{appName}}',
    },
  },
  entity: {
    metric: 'Metric',
    metricPrompt: 'Which metric?',
    binding: 'Binding',
    bindingPrompt: 'Which binding?',
    reading: 'Reading',
    value: 'Value',
    unit: 'Unit',
    sampleEnd: 'Time measured',
  },
  command: {
    noReply: 'Vitalume didn’t answer in time. Open the app and try again.',
    running: 'Working on it…',
    syncing: 'Syncing…',
    bindingDeleted: 'This shortcut’s binding was deleted.',
  },
  watch: {
    firstRun: 'Open Vitalume on your phone to see your readings here.',
    connecting: 'Connecting to your phone…',
    tryAgain: 'Try again',
    phoneUnreachable: 'Can’t reach your phone. Keep it nearby and try again.',
    complicationName: 'Latest reading',
    complicationDescription: 'Shows the first metric you chose for your watch.',
    complicationEmpty: 'No data yet',
  },
} as const;
