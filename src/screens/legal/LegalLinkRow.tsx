import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { NavigationRow } from '../shared/NavigationRow';
import { useLocalizer } from '../shared/runtimeHooks';

const ROW_PROPS = {
  privacy: { href: '/privacy', icon: ShieldCheck, iconColor: 'success' },
  terms: { href: '/terms', icon: FileText, iconColor: 'info' },
} as const;

export function LegalLinkRow({
  documentName,
}: {
  documentName: keyof typeof ROW_PROPS;
}): ReactElement {
  const { translate } = useLocalizer();
  return (
    <NavigationRow {...ROW_PROPS[documentName]} title={translate(`legal.${documentName}.title`)} />
  );
}
