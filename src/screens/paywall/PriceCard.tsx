import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { ListRow } from '@/components/core/ListRow';
import { Skeleton } from '@/components/core/Skeleton';
import { useLocalizer } from '@/data/runtime';
import { TYPOGRAPHY } from '@/theme/tokens';

import { useProduct } from './useProduct';

const SKELETON_WIDTH = 68;

function Price(): ReactElement {
  const { data: product, isPending } = useProduct();
  if (isPending) {
    return <Skeleton width={SKELETON_WIDTH} height={TYPOGRAPHY.titleSmall.lineHeight} />;
  }
  return <AppText variant="titleSmall">{product?.displayPrice}</AppText>;
}

/** Focusable, so that a hardware keyboard can scroll the Paywall to its end. */
export function PriceCard(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Card variant="gradient" isPadded={false} tabIndex={0}>
      <ListRow
        title={translate('paywall.oneTimePurchase')}
        subtitle={translate('paywall.noSubscription')}
        accessory={<Price />}
      />
    </Card>
  );
}
