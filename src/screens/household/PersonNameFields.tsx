import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { IconCaption } from '@/components/core/IconCaption';
import { TextField } from '@/components/core/TextField';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer, useSyncContext } from '@/data/runtime';

import { EntityPreview } from './EntityPreview';
import type { PersonNameForm } from './usePersonNameForm';

export function PersonNameFields({ form }: { form: PersonNameForm }): ReactElement {
  const { translate } = useLocalizer();
  const { mode } = useSyncContext();
  const { ref, value, onChange } = useController({ control: form.control, name: 'name' }).field;

  function handleChangeText(text: string): void {
    form.clearSaveError();
    onChange(text);
  }

  return (
    <>
      <InsetText>{translate('household.description')}</InsetText>
      <TextField
        ref={ref}
        label={translate('household.nameLabel')}
        placeholder={translate('household.namePlaceholder')}
        value={value}
        error={form.error}
        readOnly={form.isSaving}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={form.saveName}
      />
      <EntityPreview typedName={value} />
      {mode !== 'setup' && <IconCaption icon={Info} text={translate('household.renameNote')} />}
    </>
  );
}
