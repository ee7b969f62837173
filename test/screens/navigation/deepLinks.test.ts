import { resolveDeepLink } from '@/screens/navigation/deepLinks';

const UNLISTED_LINKS = [
  'vitalume://connect?baseUrl=http://127.0.0.1:8123&token=abc',
  'vitalume://permissions',
  'vitalume://settings/../connect',
  'vitalume://metric/no_such_metric',
  'vitalume://%E0%A4%A',
  'other://settings',
  'exp+vitalume://expo-development-client/?url=http%3A%2F%2F127.0.0.1%3A8081',
];

it.each([
  ['vitalume://', '/'],
  ['vitalume:///', '/'],
  ['vitalume://privacy', '/privacy'],
  ['Vitalume:///settings/hub/', '/settings/hub'],
  ['vitalume://metric/heart_rate', '/metric/heart_rate'],
  ['/log', '/log'],
])('resolves %s to %s', (path, expectedPath) => {
  expect(resolveDeepLink({ path, initial: false })).toBe(expectedPath);
});

it.each(['vitalume://metric/steps?key=weight', 'vitalume://metric/steps#/settings'])(
  'drops the parameters of %s',
  (path) => {
    expect(resolveDeepLink({ path, initial: true })).toBe('/metric/steps');
  },
);

it.each(UNLISTED_LINKS)('ignores %s while the app is running', (path) => {
  expect(resolveDeepLink({ path, initial: false })).toBeNull();
});

it.each(UNLISTED_LINKS)('launches at the root route for %s', (path) => {
  expect(resolveDeepLink({ path, initial: true })).toBe('/');
});
