import { flattenGroups } from '@/screens/shared/groupedItems';

it('puts a heading before each group and marks its first and last row', () => {
  const groups = new Map([
    ['activity', ['steps', 'distance']],
    ['body', ['weight']],
  ]);

  expect(flattenGroups(groups)).toEqual([
    { type: 'heading', groupKey: 'activity' },
    { type: 'row', row: 'steps', isFirst: true, isLast: false },
    { type: 'row', row: 'distance', isFirst: false, isLast: true },
    { type: 'heading', groupKey: 'body' },
    { type: 'row', row: 'weight', isFirst: true, isLast: true },
  ]);
});
