export const metrics = {
  pushedCount: '{{pushedCount}} of {{totalCount}} pushing',
  search: 'Search metrics',
  noMatch: {
    title: 'No metric matches “{{searchText}}”',
    description: 'Check the spelling, or try a category such as Heart or Sleep.',
  },
  proBanner: {
    title: '{{count}} more with Pro',
    description: 'Blood pressure, glucose and more.',
    action: 'Unlock',
  },
  todayTotal: '{{value}} today',
  aggregationAndUnit: '{{aggregation}}, {{unit}}',
  unsupported: 'Not available on this phone',
  /** Read by screen readers. */
  rowLabel: '{{metric}}. {{caption}}',
  lockedRowLabel: '{{metric}}. {{caption}}. Needs Pro',
} as const;
