export const TRANSPORTS = ['states', 'device'] as const;

export type Transport = (typeof TRANSPORTS)[number];
