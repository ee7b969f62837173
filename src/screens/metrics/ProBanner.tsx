import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { useSupportedMetrics } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import { useProGate } from '@/screens/shared/proGate';

export function ProBanner(): ReactElement {
  const { translate } = useLocalizer();
  const { openPaywall } = useProGate();
  const proMetrics = useSupportedMetrics().filter((metric) => metric.proOnly);
  return (
    <Banner
      tone="accent"
      icon={Sparkles}
      title={translate('metrics.proBanner.title', { count: proMetrics.length })}
      description={translate('metrics.proBanner.description')}
      action={{ label: translate('metrics.proBanner.action'), onPress: () => openPaywall() }}
    />
  );
}
