import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { useLocalizer } from '@/data/runtime';

import { ExistingEntities } from './ExistingEntities';
import { PersonNameButtons } from './PersonNameButtons';
import { PersonNameFields } from './PersonNameFields';
import { usePersonNameForm } from './usePersonNameForm';

interface OwnershipSheetProps {
  isVisible: boolean;
  entityIds: string[];
  /** Called when the user has claimed `entityIds` or saved a name. */
  onResolved: () => void;
  onClose: () => void;
}

/** Asks whether existing entities are the user's own, and takes a name when they are not. */
export function OwnershipSheet({
  isVisible,
  entityIds,
  onResolved,
  onClose,
}: OwnershipSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const [isEnteringName, setIsEnteringName] = useState(false);
  const form = usePersonNameForm(onResolved);
  const sheetProps = { isVisible, onClose, closeLabel: translate('common.close') };

  if (isEnteringName) {
    return (
      <BottomSheet
        {...sheetProps}
        title={translate('household.title')}
        backAction={{ label: translate('common.back'), onPress: () => setIsEnteringName(false) }}
        footer={<PersonNameButtons form={form} />}
      >
        <PersonNameFields form={form} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={translate('household.question.title')}
      footer={
        <>
          <Button
            label={translate('household.question.foreign')}
            onPress={() => setIsEnteringName(true)}
          />
          <Button
            variant="secondary"
            label={translate('household.question.own')}
            onPress={onResolved}
          />
        </>
      }
    >
      <ExistingEntities entityIds={entityIds} />
    </BottomSheet>
  );
}
