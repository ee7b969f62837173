export const dashboard = {
  empty: {
    title: 'No metrics enabled — add one',
    description: 'Choose what your home should know, like steps or last night’s sleep.',
    action: 'Add a metric',
  },
  filter: { label: 'Filter by category', all: 'All {{count}}' },
  groups: { all: 'Your metrics', free: 'Included free', essentials: 'Essentials' },
  card: {
    summary: '{{metric}}: {{value}}, {{time}}, {{status}}.',
    proSummary: '{{metric}}: {{value}}, {{time}}, {{status}}, needs Pro.',
    noticeSummary: '{{metric}}: {{title}}. {{hint}}',
    loading: '{{metric}} is loading.',
    noAccessHint: 'Allow {{metric}} in your health settings.',
    noDataHint: 'It appears here once your phone records it.',
    noDataOrAccessHint: 'Expecting data? Check access in Health.',
    deferred: 'Not read yet',
    deferredHint: 'Your phone will share it in a moment.',
    readFailed: 'Can’t be read',
    readFailedHint: 'Your health app didn’t answer.',
  },
} as const;
