import { parse } from 'yaml';

import { formatHubYaml } from '@/automations/hubYaml';

it.each(['No', '10:30', 'a: b # c', '!include secrets.yaml', '"Zoë"'])(
  'keeps %s a string in YAML 1.1',
  (title) => {
    expect(parse(formatHubYaml({ title }), { version: '1.1' })).toEqual({ title });
  },
);

it('repeats a shared object instead of writing an anchor', () => {
  const types = ['change'];

  expect(formatHubYaml({ first: types, second: types })).toBe(
    'first:\n  - change\nsecond:\n  - change\n',
  );
});
