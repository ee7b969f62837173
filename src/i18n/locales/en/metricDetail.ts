export const metricDetail = {} as const;
