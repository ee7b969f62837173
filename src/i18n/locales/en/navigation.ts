export const navigation = {
  tabs: { dashboard: 'Dashboard', metrics: 'Metrics', bindings: 'Bindings', log: 'Sync log' },
  demoMark: 'Demo',
  discard: {
    title: 'Discard changes?',
    description: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  loadFailed: {
    title: 'Your settings could not be read',
    description:
      'Nothing is lost. Unlock your phone, make sure it has free storage, and try again.',
  },
  renderFailed: {
    title: 'Something went wrong',
    description: 'This screen could not be shown. Your data is safe, and syncing goes on.',
  },
  notFound: {
    title: 'This page doesn’t exist',
    description: 'The link may be old or mistyped.',
    action: 'Back to Vitalume',
  },
} as const;
