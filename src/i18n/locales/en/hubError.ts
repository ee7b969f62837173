/** `title` is also the log's text. Siri speaks `reply`. */
export const hubError = {
  unauthorized: {
    title: 'Token rejected',
    hint: 'Create a new one and paste all of it.',
    reply: 'Your hub rejected the token. Update it in Vitalume on your phone.',
  },
  notAdministrator: {
    title: 'This needs an administrator',
    hint: 'Sign in as an administrator of your hub, or use an administrator’s token.',
    reply: 'This needs an administrator’s token. Update it in Vitalume on your phone.',
  },
  banned: {
    title: 'Your hub has blocked this phone',
    hint: 'Remove its address from ip_bans.yaml, then restart Home Assistant.',
    reply: 'Your hub has blocked your phone. Open Vitalume on it to see how to fix that.',
  },
  unreachable: {
    title: 'Hub unreachable — check network or URL',
    hint: 'Make sure the address opens in this phone’s browser.',
    reply: 'Vitalume can’t reach your hub. Check that it’s running.',
  },
  awayFromHome: {
    title: 'Away from home',
    hint: 'Join your home Wi-Fi, or add a remote address in Settings.',
    reply: 'You’re away from home. Join your home Wi-Fi or add a remote address.',
  },
  addressUnencrypted: {
    title: 'Your hub’s address is not encrypted',
    hint: 'Vitalume sends nothing over the internet without https. Change the address.',
    reply: 'Your hub’s address isn’t encrypted. Change it in Vitalume on your phone.',
  },
  nameNotResolved: {
    title: 'No hub with this name was found',
    hint: 'Check the spelling and your Wi-Fi, or use the hub’s IP address.',
    reply: 'Vitalume can’t find your hub’s address.',
  },
  certificateInvalid: {
    title: 'Your hub’s certificate is not trusted',
    hint: 'Use the name that it was issued for, renew it, or install its authority on this phone.',
    reply: 'Your phone doesn’t trust your hub’s certificate.',
  },
  proxyLogin: {
    title: 'A proxy is asking for a login',
    hint: 'Add its access headers under Advanced, or let it pass requests to /api.',
    reply: 'A proxy in front of your hub is asking for a login.',
  },
  deviceRemoved: {
    title: 'This phone was removed from your hub',
    hint: 'Register it again to keep syncing.',
    reply: 'Your phone was removed from your hub. Open Vitalume on it to register again.',
  },
  deviceUnknown: {
    title: 'Away from home',
    hint: 'The hub at this address doesn’t know this phone. If you’re at home, register again.',
    reply: 'The hub on this network doesn’t know your phone. If you’re at home, open Vitalume.',
  },
  serverError: {
    title: 'Your hub is not ready',
    hint: 'It may be restarting. Try again in a minute.',
    reply: 'Your hub isn’t ready. It may be restarting.',
  },
  notAHub: {
    title: 'This address is not a Home Assistant hub',
    hint: 'Use the address where you open Home Assistant, with no login page in front of it.',
    reply: 'Something other than your hub answered, such as a login page.',
  },
  proxyNotTrusted: {
    title: 'Your hub does not trust its reverse proxy',
    hint: 'Add the proxy to trusted_proxies in Home Assistant’s HTTP settings.',
    reply: 'Your hub doesn’t trust its reverse proxy. Open Vitalume to see how to fix that.',
  },
  rejected: {
    title: 'Your hub refused the request',
    hint: 'Update Home Assistant, or look for the reason in its log.',
    reply: 'Your hub refused the request. Its log may say why.',
  },
  responseTooLarge: {
    title: 'Your hub sent too much data',
    hint: 'Vitalume reads up to {{limit}} MB at once. Disable entities you don’t use, then try again.',
    reply: 'Your hub sent more data than Vitalume can read.',
  },
  recorderMissing: {
    title: 'Your hub keeps no history',
    hint: 'Turn on the Recorder integration in Home Assistant, then try again.',
    reply: 'Your hub keeps no history.',
  },
  offline: {
    title: 'Your phone is offline',
    hint: 'Try again when it’s connected.',
    reply: 'Your phone is offline.',
  },
  cancelled: {
    title: 'Stopped early',
    hint: 'Try again.',
    reply: 'The sync was interrupted. Try again.',
  },
  proxyRefused: {
    title: 'A proxy refused the request',
    hint: 'Check the Wi-Fi login, or the proxy in front of your hub and the headers it needs.',
    reply: 'A proxy in front of your hub refused the request.',
  },
  notConfirmed: {
    title: 'Your hub didn’t confirm the reading',
    hint: 'Check that no login page or redirect is in front of your hub.',
    reply: 'Your hub didn’t confirm the reading.',
  },
  unexpected: { title: 'That didn’t work', hint: 'Nothing was changed. Try again.' },
} as const;
