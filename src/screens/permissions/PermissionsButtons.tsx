import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useLocalizer } from '@/data/runtime';

import type { AccessPrompt } from './useAccessPrompt';
import type { SetupCompletion } from './useSetupCompletion';

interface PermissionsButtonsProps {
  prompt: AccessPrompt;
  setup: SetupCompletion;
}

/** Offers the next step, and a way to continue whenever access cannot be requested. */
export function PermissionsButtons({ prompt, setup }: PermissionsButtonsProps): ReactElement {
  const { translate } = useLocalizer();
  const { availability, requestStatus, selectedKeys } = prompt;
  const continueProps = { isLoading: setup.isPending, onPress: setup.continueSetup };

  if (requestStatus === 'success' || selectedKeys.length === 0) {
    return <Button {...continueProps} label={translate('common.continue')} />;
  }
  return (
    <>
      {availability === 'available' && (
        <Button
          label={translate('permissions.allowAccess')}
          isLoading={requestStatus === 'pending'}
          onPress={prompt.requestAccess}
        />
      )}
      {availability === 'outdated' && (
        <Button label={translate('permissions.getHealthConnect')} onPress={prompt.openSettings} />
      )}
      {(availability !== 'available' || requestStatus === 'error') && (
        <Button
          {...continueProps}
          variant="secondary"
          label={translate('permissions.continueWithoutAccess')}
        />
      )}
    </>
  );
}
