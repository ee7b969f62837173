import { METRIC_ICONS } from '@/components/core/metricIcons';
import { METRIC_KEYS } from '@/metrics/catalog';

import { WATCH_ICONS } from '../../plugins/watchIcons';

it.each(METRIC_KEYS)('gives %s the icon of the phone app on Wear OS', (metricKey) => {
  const fileName = WATCH_ICONS[metricKey].lucideName.replaceAll('_', '-');
  const iconModule = jest.requireActual(`lucide-react-native/icons/${fileName}`);

  // The module of a renamed icon exports the component itself.
  expect(iconModule.default ?? iconModule).toBe(METRIC_ICONS[metricKey]);
});
