import Blocks from 'lucide-react-native/icons/blocks';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/data/runtime';

import { LegalDocument, usePlatformNames } from './LegalDocument';

const SECTIONS = [
  { name: 'use', icon: UserRound, color: 'info' },
  { name: 'medical', icon: Stethoscope, color: 'heart' },
  { name: 'accuracy', icon: Clock, color: 'vitals' },
  { name: 'responsibility', icon: KeyRound, color: 'hub' },
  { name: 'pro', icon: Sparkles, color: 'accent' },
  { name: 'otherProducts', icon: Blocks, color: 'sleep' },
  { name: 'liability', icon: Scale, color: 'body' },
  { name: 'changes', icon: FilePen, color: 'neutral' },
] as const;

export function TermsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const platformNames = usePlatformNames();
  return (
    <LegalDocument
      title={translate('legal.terms.title')}
      summary={translate('legal.terms.summary')}
      sections={SECTIONS.map(({ name, ...tile }) => ({
        ...tile,
        title: translate(`legal.terms.sections.${name}.title`),
        body: translate(`legal.terms.sections.${name}.body`, platformNames),
      }))}
    />
  );
}
