export const permissions = {
  title: 'Allow health access',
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
  writeSection: 'Write from your hub',
  noWrites: { title: 'Nothing yet', description: 'We ask when you bind a sensor.' },
  allowAccess: 'Allow access',
  continueWithoutAccess: 'Continue without access',
  requestFailed: {
    title: 'Health access could not be requested',
    hint: 'Try again, or continue and allow it later.',
  },
  hubCheckFailed:
    'Vitalume must look for someone else’s sensors before it pushes. Try again, or go back to change the hub.',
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
