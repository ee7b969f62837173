import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { useLocalizer } from '@/screens/shared/runtimeHooks';

import type { EditorProps } from './useBindingEditor';

export function SheetFooter({ editor }: EditorProps): ReactElement {
  const { translate } = useLocalizer();
  const saveError = editor.errors.root?.message;

  if (editor.page !== 'form') {
    return <Button label={translate('common.done')} onPress={() => editor.showPage('form')} />;
  }

  return (
    <>
      {saveError !== undefined && <InlineMessage tone="error" title={saveError} />}
      <Button
        label={translate('bindings.sheet.save')}
        isLoading={editor.isSaving}
        onPress={editor.submitForm}
      />
    </>
  );
}
