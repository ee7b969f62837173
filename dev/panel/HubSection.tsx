import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';

import { ADMIN_LOGIN, ADMIN_TOKEN } from '../hub/tokens';

const ROWS = [
  { title: 'Address', text: String(process.env.EXPO_PUBLIC_FAKE_HUB_URL ?? 'Not started') },
  { title: 'Token', text: ADMIN_TOKEN },
  { title: 'User name', text: ADMIN_LOGIN.username },
  { title: 'Password', text: ADMIN_LOGIN.password },
];

export function HubSection(): ReactElement {
  const [copiedText, setCopiedText] = useState<string | null>(null);
  return (
    <Section title="Fake hub">
      <ListGroup>
        {ROWS.map(({ title, text }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={text}
            isSubtitleMono
            control={
              <IconButton
                icon={copiedText === text ? Check : Copy}
                label={`Copy ${title}`}
                variant="raised"
                onPress={() => void setStringAsync(text).then(() => setCopiedText(text))}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
