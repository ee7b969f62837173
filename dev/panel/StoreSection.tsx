import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Section } from '@/components/layout/Section';

import type { FakePurchaseOutcome } from '../fakes/FakeBilling';

const OUTCOME_OPTIONS = [
  { value: 'purchased', label: 'Succeed' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Fail' },
] as const;

function reportTransaction(isOwned: boolean): void {
  devControls.setProOwned(isOwned);
  devControls.services.billing.emitChange();
}

export function StoreSection(): ReactElement {
  const [outcome, setOutcome] = useState(devControls.services.billing.purchaseOutcome);

  function selectOutcome(selectedOutcome: FakePurchaseOutcome): void {
    setOutcome(selectedOutcome);
    devControls.setPurchaseOutcome(selectedOutcome);
  }

  return (
    <Section title="App store">
      <SegmentedControl
        label="Next purchase"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={selectOutcome}
      />
      <ListGroup>
        <ListRow title="Own Pro from another phone" onPress={() => devControls.setProOwned(true)} />
        <ListRow title="Approve a pending purchase" onPress={() => reportTransaction(true)} />
        <ListRow title="Refund Pro" onPress={() => reportTransaction(false)} />
      </ListGroup>
    </Section>
  );
}
