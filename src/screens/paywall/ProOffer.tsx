import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mic from 'lucide-react-native/icons/mic';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Skeleton } from '@/components/core/Skeleton';
import { useProduct } from '@/data/entitlement';
import { useSupportedMetrics } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import { TYPOGRAPHY } from '@/theme/tokens';

import { PLATFORM_NAME } from '../shared/platformName';

const SKELETON_WIDTH = 68;
/** At 100% text size. In a shorter window the footer would cover a price below the benefits. */
const MIN_HEIGHT_FOR_TRAILING_PRICE = 840;

function Price(): ReactElement {
  const { data: product, isPending } = useProduct();
  if (isPending) {
    return <Skeleton width={SKELETON_WIDTH} height={TYPOGRAPHY.titleSmall.lineHeight} />;
  }
  return <AppText variant="titleSmall">{product?.displayPrice}</AppText>;
}

function PriceCard(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Card variant="gradient" isPadded={false}>
      <ListRow
        title={translate('paywall.oneTimePurchase')}
        subtitle={translate('paywall.noSubscription')}
        accessory={<Price />}
      />
    </Card>
  );
}

/** What Pro unlocks on this phone. Android has fewer metrics and no voice commands. */
function BenefitList(): ReactElement {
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

export function ProOffer(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isPriceFirst = height < MIN_HEIGHT_FOR_TRAILING_PRICE * fontScale;

  return (
    <>
      {isPriceFirst && <PriceCard />}
      <BenefitList />
      {!isPriceFirst && <PriceCard />}
    </>
  );
}
