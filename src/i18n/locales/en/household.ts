export const household = {
  question: {
    title: 'Are these sensors yours?',
    description:
      'Your hub already has health sensors. If they belong to someone else, add your name so that you don’t replace their readings.',
    moreSensors: { one: 'And {{count}} more sensor', other: 'And {{count}} more sensors' },
    own: 'Yes, they’re mine',
    foreign: 'No, add my name',
  },
  title: 'Your name on the hub',
  description: 'A name keeps your sensors apart from those of others in your home.',
  nameLabel: 'Name',
  namePlaceholder: 'First name or nickname',
  preview: 'On your hub',
  renameNote: 'Dashboards and automations that use your current entity IDs will need the new ones.',
  saveName: 'Save name',
  removeName: 'Remove name',
  claimSensors: 'They’re mine, use them',
  errors: {
    nameHasControlCharacters: 'Remove the invisible control characters',
    nameHasNoLetters: 'Use at least one letter or digit',
    nameTooLong: 'Use a shorter name',
  },
  nameTaken: {
    title: 'Sensors with this name already exist',
    hint: 'Choose another name, unless they are your own.',
  },
  defaultsTaken: {
    title: 'Sensors without a name already exist',
    hint: 'Keep your name, unless they are your own.',
  },
} as const;
