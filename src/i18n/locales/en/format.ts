export const format = {
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  /** Displayed only; the hub receives untranslated units. */
  unitSymbols: {
    hours: 'h',
    minutes: 'min',
    beatsPerMinute: 'bpm',
    breathsPerMinute: 'br/min',
    stone: 'st',
    pounds: 'lb',
    feet: 'ft',
    inches: 'in',
    miles: 'mi',
    fluidOunces: 'fl. oz.',
  },
  countUnits: {
    steps: { one: 'step', other: 'steps' },
    floors: { one: 'floor', other: 'floors' },
    pushes: { one: 'push', other: 'pushes' },
  },
} as const;
