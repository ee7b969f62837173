import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { useLocalizer } from '@/data/runtime';

import { CardsIllustration } from './CardsIllustration';

export function EmptyDashboard(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <EmptyState
      illustration={<CardsIllustration />}
      title={translate('dashboard.empty.title')}
      description={translate('dashboard.empty.description')}
      action={{
        label: translate('dashboard.empty.action'),
        icon: Plus,
        onPress: () => router.navigate('/metrics'),
      }}
    />
  );
}
