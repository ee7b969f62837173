import { sanitizeBindingName } from '@/bindings/settings';

it.each([
  ['  Bathroom\n\tscale ', 'Bathroom scale'],
  ['Scale\u0000\u202e', 'Scale'],
  ['👩‍⚕️ Cuff', '👩‍⚕️ Cuff'],
  ['🛁'.repeat(61), '🛁'.repeat(60)],
])('sanitizes the name %j to %j', (name, expectedName) => {
  expect(sanitizeBindingName(name)).toBe(expectedName);
});
