import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { useLocalizer } from '@/data/runtime';

export function NoMetricsBanner(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <Banner
      tone="info"
      icon={Info}
      title={translate('history.noMetrics.title')}
      description={translate('history.noMetrics.description')}
      action={{
        label: translate('history.noMetrics.action'),
        onPress: () => router.dismissTo('/metrics'),
      }}
    />
  );
}
