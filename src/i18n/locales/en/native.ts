/** Text that the config plugins compile into the native projects. */
export const native = {
  localNetworkUsage: 'Vitalume connects to Home Assistant on your local network.',
} as const;
