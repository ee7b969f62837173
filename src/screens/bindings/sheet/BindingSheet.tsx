import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { useLocalizer } from '@/data/runtime';
import type { PlainTranslationKey } from '@/i18n/translation';
import type { Binding } from '@/stores/bindingStore';

import { SheetBody } from './SheetBody';
import {
  type BindingEditor,
  type EditorProps,
  type SheetPage,
  useBindingEditor,
} from './useBindingEditor';

const LIST_PAGES: SheetPage[] = ['sensor', 'diastolicSensor', 'metric'];
const PAGES_WITH_FOOTER: SheetPage[] = ['form', 'conversion'];

interface BindingSheetProps {
  /** The binding to edit, or null to add one. */
  binding: Binding | null;
  isVisible: boolean;
  onClose: () => void;
}

function getTitleKey({ page, binding, values }: BindingEditor): PlainTranslationKey {
  const isBloodPressure = values.metricKey === 'blood_pressure_systolic';
  const titleKeys: Record<SheetPage, PlainTranslationKey> = {
    form: binding ? 'bindings.sheet.editTitle' : 'bindings.sheet.newTitle',
    sensor: isBloodPressure ? 'bindings.sheet.systolicSensor' : 'bindings.sheet.sensor',
    diastolicSensor: 'bindings.sheet.diastolicSensor',
    metric: 'bindings.sheet.metric',
    conversion: 'bindings.conversion.title',
    discard: 'bindings.discard.title',
  };
  return titleKeys[page];
}

function SheetFooter({ editor }: EditorProps): ReactElement {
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

/** Adds or edits a binding. Its pickers are pages of one sheet, because iOS cannot swap modals. */
export function BindingSheet({ binding, isVisible, onClose }: BindingSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const editor = useBindingEditor(binding, onClose);
  const { page, showPage, isDirty } = editor;
  const hasFormContent = binding !== null || isDirty;
  const canGoBack = hasFormContent && page !== 'form' && page !== 'discard';
  const backAction = { label: translate('common.back'), onPress: () => showPage('form') };

  function handleDismiss(): void {
    if (!isDirty) onClose();
    else showPage(page === 'discard' ? 'form' : 'discard');
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate(getTitleKey(editor))}
      closeLabel={translate('common.close')}
      onClose={handleDismiss}
      backAction={canGoBack ? backAction : undefined}
      bodyLayout={LIST_PAGES.includes(page) ? 'fixed' : 'scroll'}
      footer={PAGES_WITH_FOOTER.includes(page) ? <SheetFooter editor={editor} /> : undefined}
    >
      <SheetBody editor={editor} onClose={onClose} />
    </BottomSheet>
  );
}
