import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { InsetText } from '@/components/layout/Section';
import { useDisconnectReport } from '@/data/device';
import { useLocalizer } from '@/data/runtime';

/** After a disconnect, lists what the app could not remove from the hub and where the user can. */
export function DisconnectNotice(): ReactElement {
  const { translate } = useLocalizer();
  const { failedSteps, isDismissed, dismissReport } = useDisconnectReport();

  return (
    <BottomSheet
      isVisible={failedSteps.length > 0 && !isDismissed}
      title={translate('device.disconnect.report.title')}
      closeLabel={translate('common.close')}
      onClose={dismissReport}
      footer={<Button label={translate('common.done')} onPress={dismissReport} />}
    >
      <InsetText>{translate('device.disconnect.report.description')}</InsetText>
      {failedSteps.map((step) => (
        <InlineMessage
          key={step}
          tone="warning"
          title={translate(`device.disconnect.report.${step}.title`)}
          hint={translate(`device.disconnect.report.${step}.hint`)}
        />
      ))}
    </BottomSheet>
  );
}
