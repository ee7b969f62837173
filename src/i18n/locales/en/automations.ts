export const automations = {
  title: 'Automations',
  summary: 'Let your home react to steps, sleep and workouts',
  introduction:
    'Each automation starts as a notification on your hub. Open it there to add lights, blinds or music.',
  /** The name of an automation on the hub, for a person with a name. */
  personalTitle: '{{title}} ({{personName}})',
  recipes: {
    step_goal: {
      title: 'Step goal',
      description: 'Once a day, when your steps reach the goal.',
      message: 'You have walked {{steps}} steps today.',
    },
    good_morning: {
      title: 'Good morning',
      description: 'Once a day, when your sleep has ended.',
      message: 'You woke up at {{time}}.',
    },
    short_night: {
      title: 'Short night',
      description: 'A reminder on the day after a short night.',
      message: 'You slept {{hours}} h {{minutes}} min last night.',
    },
    workout_ended: {
      title: 'Workout ended',
      description: 'Once after each workout.',
      message: 'You finished a workout of {{minutes}} min.',
    },
    sync_stopped: {
      title: 'Sync stopped',
      description: 'Once, when this phone has stopped syncing.',
      message: 'Vitalume has not synced for {{hours}} h. Open the app on your phone.',
    },
  },
  settings: {
    goal: 'Daily goal',
    earliest_hour: 'Not before',
    latest_hour: 'Not after',
    short_night_minutes: 'Shorter than',
    reminder_hour: 'Remind me at',
    min_workout_minutes: 'At least',
    max_delay_minutes: 'Ended in the last',
    timeout_minutes: 'No sync for',
  },
  decrease: 'Decrease: {{setting}}',
  increase: 'Increase: {{setting}}',
  add: 'Add automation',
  saveChanges: 'Save changes',
  open: 'Open in editor',
  remove: 'Remove',
  copy: 'Copy YAML',
  added: 'Added',
  turnedOff: 'Turned off',
  lastRun: 'Last run: {{time}}',
  neverRun: 'Has not run yet',
  metricOff: 'Needs {{metric}}, which is not being pushed.',
  showMetric: 'Open {{metric}}',
  otherSensor: {
    title: 'It watches another sensor',
    hint: 'Save changes to use {{entityId}} instead.',
  },
  notLoaded: {
    title: 'Saved, but your hub has not loaded it',
    hint: 'Check that its configuration.yaml has the line “automation: !include automations.yaml”.',
  },
  notAdministrator: {
    title: 'Adding needs an administrator',
    description: 'Copy an automation’s YAML and send it to someone who manages your hub.',
  },
  demoNote: 'Demo mode adds nothing to a hub. You can still copy the YAML.',
  removal: {
    title: 'Remove “{{title}}”?',
    description: 'This deletes the automation from your hub, with any changes you made there.',
  },
  copied: 'YAML copied',
  steps: {
    create: {
      title: 'Create an automation',
      hint: 'In Home Assistant, an administrator opens Settings, then Automations & scenes, and creates a new automation.',
    },
    edit: {
      title: 'Open its YAML',
      hint: 'Choose “Edit in YAML” from the menu.',
    },
    paste: {
      title: 'Paste and save',
      hint: 'Replace all the text in the editor with what you just copied.',
    },
  },
} as const;
