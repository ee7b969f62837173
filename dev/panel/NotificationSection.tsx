import { type ReactElement, useEffect, useReducer } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';

import { ToggleRow } from './ToggleRow';

/** Lists the notifications that a phone would have delivered or scheduled. */
export function NotificationSection(): ReactElement {
  const { notifier } = devControls.services;
  const [, countChange] = useReducer((count: number) => count + 1, 0);
  useEffect(() => notifier.subscribeToChanges(countChange), [notifier]);

  const rows = [
    ...notifier.getDeliveredNotifications().map(({ title }) => ({ title, subtitle: 'Delivered' })),
    ...notifier.getPendingNotifications().map(({ title, deliveryTime }) => ({
      title,
      subtitle: `Scheduled for ${new Date(deliveryTime).toLocaleString()}`,
    })),
  ];

  return (
    <Section title="Notifications">
      <ListGroup>
        <ToggleRow
          title="Deny notifications"
          onChange={(isDenied) =>
            devControls.setNotificationPermission(isDenied ? 'denied' : 'granted')
          }
        />
        {rows.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </ListGroup>
    </Section>
  );
}
