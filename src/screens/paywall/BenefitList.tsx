import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mic from 'lucide-react-native/icons/mic';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { useSupportedMetrics } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';

import { PLATFORM_NAME } from '../shared/platformName';

/** What Pro unlocks on this phone. Android has fewer metrics and no voice commands. */
export function BenefitList(): ReactElement {
  const { translate } = useLocalizer();
  const metricCount = useSupportedMetrics().length;
  return (
    <ListGroup>
      <ListRow
        icon={HeartPulse}
        iconColor="heart"
        title={translate('paywall.benefits.metrics.title', { count: metricCount })}
        subtitle={translate('paywall.benefits.metrics.description')}
      />
      <ListRow
        icon={ArrowDownUp}
        iconColor="body"
        title={translate(`paywall.benefits.bindings.title.${PLATFORM_NAME}`)}
        subtitle={translate('paywall.benefits.bindings.description')}
      />
      <ListRow
        icon={ChartLine}
        iconColor="hub"
        title={translate('paywall.benefits.history.title')}
        subtitle={translate('paywall.benefits.history.description')}
      />
      <ListRow
        icon={PLATFORM_NAME === 'android' ? Zap : Mic}
        iconColor="vitals"
        title={translate(`paywall.benefits.shortcuts.title.${PLATFORM_NAME}`)}
        subtitle={translate(`paywall.benefits.shortcuts.description.${PLATFORM_NAME}`)}
      />
    </ListGroup>
  );
}
