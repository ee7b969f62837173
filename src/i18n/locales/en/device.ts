export const device = {
  title: 'Device',
  thisPhone: 'This phone',
  statuses: {
    added: {
      label: 'Added',
      description: 'Home Assistant lists it as “{{deviceName}}” under the Mobile App integration.',
    },
    notAdded: {
      label: 'Not added',
      description:
        'Your sensors disappear when the hub restarts, until the next sync. Add this phone to keep them and to encrypt updates. Entity IDs and statistics stay. Only Disconnect undoes this.',
    },
    adding: {
      label: 'Adding…',
      description: 'Your sensors are moving to the device. This takes a few seconds.',
    },
    removed: {
      label: 'Removed',
      description:
        'The device was deleted on your hub, or another phone took it over. Nothing syncs until you register again.',
    },
    unknown: {
      label: 'Not recognized',
      description:
        'The hub on this network doesn’t know this phone. Register again only if you’re at home, because that sends it your token.',
    },
  },
  survivesRestarts: 'Sensors survive hub restarts',
  isEncrypted: 'Updates are encrypted',
  add: 'Add this phone',
  registerAgain: 'Register again',
  notAdministrator:
    'You’re not an administrator of this hub. You can push and pull. Entity IDs, statistics, dashboards and automations need an administrator.',
  statesNeedAdministrator:
    'Without the device, only an administrator of your hub can push, and you’re not one.',
  integrationMissing: {
    title: 'Your hub’s Mobile App integration is not available',
    hint: 'Add “mobile_app:” to its configuration.yaml and restart it. A proxy must forward all of /api.',
  },
  unusableEntityId: {
    title: 'A device can’t use {{entityId}}',
    hint: 'First give {{metric}} an unused entity ID that starts with “sensor.”',
  },
  entityId: {
    fieldLabel: 'Entity ID',
    help: 'After a change, update the dashboards and automations that use the old ID.',
    needsAdministrator:
      'An administrator can change entity IDs on your hub. Vitalume follows the change.',
    reset: 'Reset to default',
    keepEditing: 'Keep editing',
    useAnyway: 'Use it anyway',
    reserved: 'Another entity on your hub has this ID',
    conflictHint: 'Choose another entity ID.',
    errors: {
      entityIdEmpty: 'Enter an entity ID',
      entityIdInvalidCharacters: 'Use only a–z, digits, underscores and one dot',
      entityIdInvalidFormat: 'Use two parts joined by one dot',
      entityIdNotSensor: 'Start the ID with “sensor.”',
      entityIdMisplacedUnderscore: 'An underscore cannot be doubled, or start or end a part',
      entityIdTooLong: 'Use at most 255 characters',
    },
    errorHint: 'For example: {{example}}',
    warnings: {
      foreign: {
        title: 'This entity already exists on your hub',
        hint: 'It was not created by this phone. Pushing to it overwrites its value and its statistics.',
      },
      unchecked: {
        title: 'Your hub could not be checked',
        hint: 'If this entity already exists there, pushing to it overwrites its value.',
      },
    },
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect from your hub?',
    description:
      'This deletes the connection, settings, bindings, pending pushes and sync log from this phone. Your health data and any Pro purchase stay.',
    options: {
      deleteDevice: 'Also remove this phone and its sensors from the hub. Their history stays.',
      deleteStates: 'Also remove my sensors from the hub. Their history stays.',
      clearValues: 'Also clear my sensors’ values on the hub. Their history stays.',
    },
    deviceStays:
      'The device’s key can control your hub, and stays valid until an administrator deletes the device.',
    tokenIsDeleted: 'The token that Vitalume created is deleted on your hub.',
    tokenStays: 'Your token stays valid until you delete it in your Home Assistant profile.',
    failed: 'Disconnect did not finish',
    failedHint: 'Some data could not be deleted. Try again.',
    report: {
      title: 'Finish on your hub',
      description:
        'This phone is disconnected and its data is deleted, but your hub did not confirm everything.',
      deleteDevice: {
        title: 'The device and its sensors may remain',
        hint: 'Delete the device in Home Assistant under Settings, Devices & services, Mobile App.',
      },
      deleteStates: {
        title: 'Your sensors may remain',
        hint: 'They disappear when your hub restarts.',
      },
      clearValues: {
        title: 'Your sensors may still show values',
        hint: 'Ask an administrator to delete the device in Home Assistant.',
      },
      deleteToken: {
        title: 'The token may still be valid',
        hint: 'Delete Vitalume’s token in your Home Assistant profile, under Security.',
      },
    },
  },
} as const;
