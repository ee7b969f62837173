export const log = {
  entryCount: { one: '{{count}} entry', other: '{{count}} entries' },
  filterLabel: 'Filter by result',
  results: { all: 'All', ok: 'OK', failed: 'Failed', skipped: 'Skipped' },
  metricAndValue: '{{metric}} · {{value}}',
  withStatus: '{{cause}} (error {{httpStatus}})',
  repeated: '{{message}} · {{count}}×',
  /** Read by screen readers. */
  summary: {
    push: '{{title}}. Push at {{time}}: {{result}}. {{message}}',
    pull: '{{title}}. Pull at {{time}}: {{result}}. {{message}}',
  },
  empty: {
    all: {
      title: 'Nothing in the log yet',
      description: 'The next reading that goes to your hub, or comes from it, appears here.',
    },
    ok: {
      title: 'No successful syncs',
      description: 'The failed and skipped entries say what got in the way.',
    },
    failed: {
      title: 'No failed syncs',
      description: 'If a reading cannot be delivered, it appears here with the reason.',
    },
    skipped: {
      title: 'No skipped readings',
      description: 'A reading is skipped when it is out of range or Vitalume has no access to it.',
    },
  },
  showAll: 'Show all entries',
  clear: {
    action: 'Clear log',
    title: 'Clear the sync log?',
    description:
      'This deletes every entry from this phone. Your health data and your hub are not changed.',
  },
} as const;
