export const welcome = {
  appName: 'Vitalume',
  title: 'Your health,\nat home.',
  description:
    'Sync your health data with Home Assistant, both ways. No account and no server in between.',
  disclaimer:
    'I understand Vitalume is not a medical device and is not for diagnosis or medical decisions.',
  disclaimerRequired: 'Check the box to continue',
  tryDemo: 'Try demo',
  terms: 'Terms',
  privacy: 'Privacy',
} as const;
