export const household = {
  question: {
    title: 'Are these sensors yours?',
    description:
      'Your hub already has health sensors or their history. If they belong to someone else, use your own name so that you don’t replace their readings.',
    deviceNote: 'If you take over this device, the phone that added it stops syncing.',
    moreSensors: { one: 'And {{count}} more sensor', other: 'And {{count}} more sensors' },
    own: 'Yes, they’re mine',
    foreign: 'No, add my name',
    changeName: 'No, use another name',
    notAdministrator: {
      title: 'Only an administrator can restore everything',
      hint: 'You would lose edited entity IDs, names and areas. An ID that stays in use gets “_2” appended.',
    },
    blocked: {
      title: '{{entityId}} belongs to another integration',
      hint: 'Your sensor gets another ID, unless you first rename that entity on your hub.',
    },
  },
  title: 'Your name on the hub',
  description:
    'A name keeps your sensors apart from those of others in your home. Leave it empty if only you use Vitalume.',
  nameLabel: 'Name',
  namePlaceholder: 'First name or nickname',
  preview: 'On your hub',
  renameNote: 'Dashboards and automations that use your current entity IDs will need the new ones.',
  saveName: 'Save',
  needsAdministrator: {
    title: 'Changing the name needs an administrator',
    hint: 'You can also disconnect, and enter a name when you connect again.',
  },
  errors: {
    nameHasControlCharacters: 'Type the name again, without hidden characters',
    nameHasNoLetters: 'Use at least one letter or digit',
    nameTooLong: 'Use a shorter name, of at most {{limit}} characters',
  },
} as const;
