export const format = {
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  hourSymbol: 'h',
  minuteSymbol: 'min',
  /** The units that are words. Every other unit is a symbol and is not translated. */
  countUnits: {
    steps: { one: 'step', other: 'steps' },
    floors: { one: 'floor', other: 'floors' },
    pushes: { one: 'push', other: 'pushes' },
  },
} as const;
