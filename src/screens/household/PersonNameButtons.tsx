import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useLocalizer } from '@/data/runtime';

import type { PersonNameForm } from './usePersonNameForm';

export function PersonNameButtons({ form }: { form: PersonNameForm }): ReactElement {
  const { translate } = useLocalizer();
  const { isSaving, saveName, removeName, claimEntities } = form;
  return (
    <>
      <Button label={translate('household.saveName')} isLoading={isSaving} onPress={saveName} />
      {claimEntities && (
        <Button
          variant="secondary"
          label={translate('household.claimSensors')}
          onPress={claimEntities}
        />
      )}
      {removeName && !claimEntities && (
        <Button
          variant="text"
          label={translate('household.removeName')}
          isDisabled={isSaving}
          onPress={removeName}
        />
      )}
    </>
  );
}
