export const permissions = {
  title: { ios: 'Apple Health access', android: 'Health Connect access' },
  description:
    'Vitalume reads only the metrics you push, and writes only the ones you bind to a sensor.',
  readSection: 'Read and push to your hub',
  aggregations: {
    daily_sum: 'Today’s total',
    latest: 'Latest reading',
    sleep_session: 'Last night',
  },
  statuses: { granted: 'Allowed', undisclosed: 'Requested', notRequested: 'Off' },
  visibilityNote: 'Everyone who uses your hub can see these metrics.',
  undisclosedNote:
    'Apple Health doesn’t tell apps what you allowed. A metric you declined shows “No data yet”.',
  hubSection: 'On your hub',
  device: {
    title: 'Add this phone to Home Assistant',
    description: 'A device whose sensors survive restarts, with encrypted updates.',
    integrationMissing: 'Needs your hub’s Mobile App integration.',
    cannotPush: 'Nothing can be pushed',
  },
  name: { title: 'Your name', description: 'Optional, for a hub that you share.' },
  writeSection: 'Write from your hub',
  noWrites: { title: 'Nothing yet', description: 'We ask when you bind a sensor.' },
  continueWithoutAccess: 'Continue without access',
  requestFailed: {
    title: 'Health access could not be requested',
    hint: 'Try again, or continue and allow it later.',
  },
  nothingAllowed: {
    title: 'No metric was allowed',
    description: 'Vitalume has nothing to push.',
    action: 'Ask again',
  },
  backgroundOff: {
    title: 'Background access is off',
    description: 'Your hub is updated only while Vitalume is open.',
  },
  appleHealthMissing: {
    title: 'Apple Health is not available',
    description: 'This device doesn’t have it, or a management profile blocks it.',
  },
  healthConnectMissing: {
    title: 'Health Connect is not available',
    description: 'It needs Google Play and doesn’t run in a work profile.',
  },
  healthConnectOutdated: {
    title: 'Install or update Health Connect',
    description: 'Vitalume reads your health data through it. Come back here afterwards.',
  },
  getHealthConnect: 'Get Health Connect',
} as const;
