/**
 * Sentences that Siri speaks, so they have no abbreviations. {{metric}} is an entry of
 * `shortcuts.metricNames`, and the words around it must suit every gender and number.
 */
export const replies = {
  demo: 'This is demo data. {{message}}',
  upToDate: 'Synced. Your hub is up to date.',
  noData: 'There are no readings to send yet. If there should be, check Vitalume’s health access.',
  nothingEnabled: 'There’s nothing to sync yet. Turn on a metric in Vitalume.',
  exceptions: {
    accessDenied: {
      one: 'Vitalume has no access to {{count}} metric, so it wasn’t synced.',
      other: 'Vitalume has no access to {{count}} metrics, so they weren’t synced.',
    },
    outOfRange: {
      one: '{{count}} reading is outside the plausible range and wasn’t sent.',
      other: '{{count}} readings are outside the plausible range and weren’t sent.',
    },
    earlierDate: {
      one: '{{count}} total wasn’t sent, because your hub has a later day’s.',
      other: '{{count}} totals weren’t sent, because your hub has a later day’s.',
    },
    entityBound: {
      one: '{{count}} metric wasn’t sent, because a binding reads its entity.',
      other: '{{count}} metrics weren’t sent, because bindings read their entities.',
    },
    entityDisabled: {
      one: '{{count}} metric is disabled on your hub and wasn’t synced.',
      other: '{{count}} metrics are disabled on your hub and weren’t synced.',
    },
    proRequired: {
      one: '{{count}} metric is paused, because it needs Vitalume Pro.',
      other: '{{count}} metrics are paused, because they need Vitalume Pro.',
    },
  },
  push: {
    sent: 'Sent your {{metric}} to your hub.',
    fromHub: 'The latest reading for {{metric}} came from your hub, so there’s nothing to send.',
  },
  bindingDisabled: '{{binding}} is turned off. Turn it on under Bindings in Vitalume.',
  watchUpdated: 'Your watch is up to date.',
  reading: {
    dated: 'Your {{metric}} was {{value}}, {{age}}.',
    lastNight: 'Your {{metric}} last night was {{value}}.',
    dailyTotal: 'Your total for {{metric}} today is {{value}}.',
    /** For a value whose unit names the metric: "8,432 steps". */
    dailyCount: 'You’re at {{value}} today.',
  },
  age: {
    now: 'just now',
    minutes: { one: '{{count}} minute ago', other: '{{count}} minutes ago' },
    hours: { one: '{{count}} hour ago', other: '{{count}} hours ago' },
    days: { one: '{{count}} day ago', other: '{{count}} days ago' },
  },
  errors: {
    invalidCommand: 'Vitalume doesn’t know this action. Set up the shortcut again.',
    unexpected: 'That didn’t work. Open Vitalume and try again.',
    timedOut: 'That didn’t finish in time. Open Vitalume to see the result.',
    noResponse: 'Your hub hasn’t answered yet.',
    storageUnreadable: 'Vitalume can’t read its settings. Unlock your phone and try again.',
    storageFailed: 'Vitalume can’t save its progress. Free up storage on your phone.',
    notConnected: 'Vitalume isn’t connected to a hub. Open it on your phone to set it up.',
    proRequired: 'This action needs Vitalume Pro. You can unlock it in the app.',
    unknownMetric: 'Vitalume doesn’t know that metric. Choose another one.',
    unknownBinding: 'That binding no longer exists. Choose another one.',
    deviceLocked: 'Unlock your phone so Vitalume can read your health data.',
    deferred: 'Your health data isn’t available right now. Open Vitalume on your phone.',
    failed: 'Some readings didn’t sync. The sync log in Vitalume says why.',
    readFailed: 'Some of your health data couldn’t be read. Try again.',
    pending: 'Your hub isn’t up to date yet.',
    notSynced: 'The sync hasn’t finished. Try again.',
    entityConflict: 'Another phone uses your sensors. Open Vitalume to say whose they are.',
  },
  /** {{cause}} is one or two whole sentences. */
  queued: {
    one: '{{cause}} {{count}} reading is queued.',
    other: '{{cause}} {{count}} readings are queued.',
  },
  metricErrors: {
    unsupportedMetric: 'This phone doesn’t record {{metric}}.',
    accessDenied: 'Vitalume has no access to your {{metric}}. Open the app to allow it.',
    noData:
      'There’s no data for {{metric}} yet. If there should be, check Vitalume’s health access.',
    readFailed: 'Vitalume couldn’t read your {{metric}}. Try again.',
    outOfRange: 'The latest reading for {{metric}} is outside the plausible range and wasn’t sent.',
    entityBound: 'A binding reads the entity for {{metric}}, so pushing to it would create a loop.',
    earlierDate: 'Your hub already has a newer day’s total for {{metric}}.',
    conflict: 'Another phone uses the entity for {{metric}}. Open Vitalume to say whose it is.',
    disabled: 'The entity for {{metric}} is disabled on your hub.',
    failed: 'Your hub refused your {{metric}}. The sync log in Vitalume says why.',
  },
  hoursAndMinutes: '{{hours}} {{minutes}}',
  units: {
    steps: { one: '{{count}} step', other: '{{count}} steps' },
    floors: { one: '{{count}} floor', other: '{{count}} floors' },
    pushes: { one: '{{count}} push', other: '{{count}} pushes' },
    kilometers: { one: '{{count}} kilometer', other: '{{count}} kilometers' },
    miles: { one: '{{count}} mile', other: '{{count}} miles' },
    centimeters: { one: '{{count}} centimeter', other: '{{count}} centimeters' },
    inches: { one: '{{count}} inch', other: '{{count}} inches' },
    kilocalories: { one: '{{count}} kilocalorie', other: '{{count}} kilocalories' },
    hours: { one: '{{count}} hour', other: '{{count}} hours' },
    minutes: { one: '{{count}} minute', other: '{{count}} minutes' },
    milliseconds: { one: '{{count}} millisecond', other: '{{count}} milliseconds' },
    beatsPerMinute: { one: '{{count}} beat per minute', other: '{{count}} beats per minute' },
    breathsPerMinute: { one: '{{count}} breath per minute', other: '{{count}} breaths per minute' },
    millimetersOfMercury: {
      one: '{{count}} millimeter of mercury',
      other: '{{count}} millimeters of mercury',
    },
    millilitersPerKilogramPerMinute: {
      one: '{{count}} milliliter per kilogram per minute',
      other: '{{count}} milliliters per kilogram per minute',
    },
    percent: { one: '{{count}} percent', other: '{{count}} percent' },
    milligramsPerDeciliter: {
      one: '{{count}} milligram per deciliter',
      other: '{{count}} milligrams per deciliter',
    },
    millimolesPerLiter: {
      one: '{{count}} millimole per liter',
      other: '{{count}} millimoles per liter',
    },
    degreesCelsius: { one: '{{count}} degree Celsius', other: '{{count}} degrees Celsius' },
    degreesFahrenheit: {
      one: '{{count}} degree Fahrenheit',
      other: '{{count}} degrees Fahrenheit',
    },
    kilograms: { one: '{{count}} kilogram', other: '{{count}} kilograms' },
    pounds: { one: '{{count}} pound', other: '{{count}} pounds' },
    stone: { one: '{{count}} stone', other: '{{count}} stone' },
    kilogramsPerSquareMeter: {
      one: '{{count}} kilogram per square meter',
      other: '{{count}} kilograms per square meter',
    },
    grams: { one: '{{count}} gram', other: '{{count}} grams' },
    milligrams: { one: '{{count}} milligram', other: '{{count}} milligrams' },
    milliliters: { one: '{{count}} milliliter', other: '{{count}} milliliters' },
    fluidOunces: { one: '{{count}} fluid ounce', other: '{{count}} fluid ounces' },
  },
} as const;
