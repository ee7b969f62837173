export const hubEntity = {
  personalName: '{{metric}} ({{personName}})',
} as const;
