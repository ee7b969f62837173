export const paywall = {
  title: 'Vitalume Pro',
  description: 'Let your home see the whole picture.',
  demoDescription: 'You’re in the demo, but this purchase is real.',
  benefits: {
    metrics: {
      title: 'All {{count}} metrics',
      description:
        'Blood pressure, glucose, sleep stages and more. Free includes 5: steps, heart rate, weight, sleep duration and active energy.',
    },
    bindings: {
      title: { ios: 'Hub sensors into Health', android: 'Hub sensors into Health Connect' },
      description: 'Save readings from your scale, cuff or sleep mat.',
    },
    history: {
      title: 'Send history',
      description: 'Add the past year to your hub’s graphs.',
    },
    shortcuts: {
      title: { ios: 'Every Shortcut', android: 'Every shortcut' },
      description: {
        ios: 'Ask for any reading, or push and pull by voice.',
        android: 'Get any reading, or push and pull from your home screen.',
      },
    },
  },
  oneTimePurchase: 'One-time purchase',
  noSubscription: 'No subscription',
  loadingPrice: 'Loading price…',
  buy: 'Buy for {{price}}',
  buying: 'Waiting for the store…',
  restore: 'Restore purchases',
  success: { title: 'Pro is unlocked', description: 'Thank you for supporting Vitalume.' },
  notices: {
    restored: { title: 'Purchase restored', hint: 'Pro is unlocked on this phone.' },
    pending: {
      title: 'Purchase pending',
      hint: 'Pro unlocks as soon as the payment is approved.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      hint: 'Sign in with the store account that bought Pro.',
    },
    priceFailed: {
      title: 'The store could not be reached',
      hint: 'Check your internet connection and try again.',
    },
    purchaseFailed: {
      title: 'The purchase did not go through',
      hint: 'Try again. If you were charged, restore it below.',
    },
    restoreFailed: {
      title: 'Purchases could not be restored',
      hint: 'Check your internet connection and try again.',
    },
  },
} as const;
