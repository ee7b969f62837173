export const syncStatus = {
  sent: 'Sent',
  saved: 'Saved',
  bothWays: 'Synced',
  pending: 'Pending',
  failed: 'Failed',
  skipped: 'Skipped',
  notSynced: 'Not synced',
  demo: 'Demo',
  pushToggle: 'Push {{metric}}',
  entityBound:
    'The binding “{{bindingName}}” reads this entity, so pushing to it would create a loop.',
  entityShared: '{{metric}} already uses this entity.',
} as const;
