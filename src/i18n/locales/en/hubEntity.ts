export const hubEntity = {
  personalName: '{{metric}} ({{personName}})',
  names: {
    sleep_start: 'Sleep start',
    sleep_end: 'Sleep end',
    last_workout: 'Last workout',
    last_sync: 'Last sync',
  },
} as const;
