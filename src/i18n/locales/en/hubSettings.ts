export const hubSettings = {} as const;
