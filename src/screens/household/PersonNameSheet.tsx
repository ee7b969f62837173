import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { useLocalizer } from '@/data/runtime';

import { PersonNameButtons } from './PersonNameButtons';
import { PersonNameFields } from './PersonNameFields';
import { usePersonNameForm } from './usePersonNameForm';

interface PersonNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Sets, changes or removes the name in the user's entity IDs. */
export function PersonNameSheet({ isVisible, onClose }: PersonNameSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const form = usePersonNameForm(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('household.title')}
      closeLabel={translate('common.close')}
      onClose={onClose}
      footer={<PersonNameButtons form={form} />}
    >
      <PersonNameFields form={form} />
    </BottomSheet>
  );
}
