import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';

interface DiscardPageProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardPage({ onDiscard, onCancel }: DiscardPageProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <>
      <InsetText>{translate('bindings.discard.description')}</InsetText>
      <Button
        variant="destructive"
        label={translate('bindings.discard.confirm')}
        onPress={onDiscard}
      />
      <Button variant="secondary" label={translate('bindings.discard.cancel')} onPress={onCancel} />
    </>
  );
}
