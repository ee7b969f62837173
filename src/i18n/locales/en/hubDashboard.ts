export const hubDashboard = {
  title: 'On your hub',
  metricCount: {
    one: '{{count}} metric is on your hub',
    other: '{{count}} metrics are on your hub',
  },
  heading: 'See your health at home',
  description: 'Get a ready-made Home Assistant dashboard of your metrics.',
  add: 'Add to Home Assistant',
  copy: 'Copy dashboard',
  copying: 'Copying…',
  openHub: 'Open Home Assistant',
  dismiss: 'Dismiss',
  added: 'Dashboard added',
  addedDescription: 'It is in your hub’s sidebar. Update it to include new metrics and graphs.',
  open: 'Open dashboard',
  update: 'Update dashboard',
  empty: {
    title: 'The dashboard would be empty',
    hint: 'Turn on a metric that has a reading, and sync first.',
  },
  notAdministrator: 'Adding it needs an administrator. Copy it for someone who manages your hub.',
  demoNote: 'Demo mode adds nothing to a hub. You can still copy the dashboard.',
  replacement: {
    title: 'Replace your edited dashboard?',
    description:
      'This dashboard was changed in Home Assistant. Replacing it discards those changes.',
    confirm: 'Replace',
    cancel: 'Keep my changes',
  },
  copied: 'Dashboard copied',
  steps: {
    create: {
      title: 'Create a dashboard',
      hint: 'In Home Assistant, open Settings, then Dashboards, and add a new dashboard from scratch.',
    },
    edit: {
      title: 'Open its editor',
      hint: 'Open the new dashboard, tap the pencil, and choose “Raw configuration editor” from the menu.',
    },
    paste: {
      title: 'Paste and save',
      hint: 'Replace all the text in the editor with what you just copied.',
    },
  },
  viewTitle: 'Health',
  boundTile: '{{metric}} ({{binding}})',
} as const;
