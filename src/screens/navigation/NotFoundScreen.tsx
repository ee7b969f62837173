import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';

export function NotFoundScreen(): ReactElement {
  const { translate } = useLocalizer();
  const goBack = useGoBack();
  return (
    <ScrollScreen>
      <EmptyState
        icon={Compass}
        title={translate('navigation.notFound.title')}
        description={translate('navigation.notFound.description')}
        action={{ label: translate('navigation.notFound.action'), onPress: goBack }}
      />
    </ScrollScreen>
  );
}
