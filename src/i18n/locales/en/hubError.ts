export const hubError = {
  unauthorized: { title: 'Token rejected', hint: 'Create a new one and paste all of it.' },
  notAdministrator: {
    title: 'This token needs an administrator account',
    hint: 'Sign in to Home Assistant as an administrator and create the token there.',
  },
  banned: {
    title: 'Your hub has blocked this phone',
    hint: 'Remove its address from ip_bans.yaml, then restart Home Assistant.',
  },
  unreachable: {
    title: 'Hub unreachable — check network or URL',
    hint: 'Make sure the address opens in this phone’s browser.',
  },
  awayFromHome: {
    title: 'Away from home',
    hint: 'Join your home Wi-Fi, or add a remote address in Settings.',
  },
  serverError: {
    title: 'Your hub is not ready',
    hint: 'It may be restarting. Try again in a minute.',
  },
  notAHub: {
    title: 'This address is not a Home Assistant hub',
    hint: 'Use the address where you open Home Assistant, with no login page in front of it.',
  },
  proxyNotTrusted: {
    title: 'Your hub does not trust its reverse proxy',
    hint: 'Add the proxy to trusted_proxies in Home Assistant’s HTTP settings.',
  },
  rejected: {
    title: 'Your hub refused the request',
    hint: 'Update Home Assistant, or look for the reason in its log.',
  },
  responseTooLarge: {
    title: 'Your hub sent too much data',
    hint: 'Vitalume reads up to {{limit}} MB at once. Disable entities you don’t use, then try again.',
  },
  recorderMissing: {
    title: 'Your hub keeps no history',
    hint: 'Turn on the Recorder integration in Home Assistant, then try again.',
  },
  unexpected: { title: 'That didn’t work', hint: 'Nothing was changed. Try again.' },
} as const;
