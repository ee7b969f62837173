import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ToggleRow } from '@/components/core/ToggleRow';
import { Section } from '@/components/layout/Section';
import { useSetDemoMode } from '@/data/app';
import { usePreference } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { LANGUAGES } from '@/i18n/languages';
import { NavigationRow } from '@/screens/shared/navigation';
import { useErrorToast } from '@/screens/shared/userActions';

export function AppSection(): ReactElement {
  const { translate, units, formatUnit } = useLocalizer();
  const setDemoMode = useSetDemoMode();
  const language = usePreference('language');
  const appearance = usePreference('appearance');
  const demoMode = usePreference('demoMode');
  const showErrorOnFailure = useErrorToast();

  return (
    <Section title={translate('settings.sections.app')}>
      <ListGroup>
        <NavigationRow
          href="/settings/language"
          icon={Languages}
          iconColor="sleep"
          title={translate('settings.language.title')}
          value={language === null ? translate('settings.system') : LANGUAGES[language].nativeName}
        />
        <NavigationRow
          href="/settings/units"
          icon={Ruler}
          iconColor="body"
          title={translate('settings.units.title')}
          value={[units.weight, units.distance, units.temperature]
            .map((unit) => formatUnit(unit))
            .join(', ')}
        />
        <NavigationRow
          href="/settings/appearance"
          icon={SunMoon}
          iconColor="wellbeing"
          title={translate('settings.appearance.title')}
          value={translate(`settings.appearance.options.${appearance}`)}
        />
        <ToggleRow
          icon={FlaskConical}
          iconColor="info"
          title={translate('settings.demoMode')}
          isOn={demoMode}
          onChange={(isOn) => showErrorOnFailure(setDemoMode(isOn))}
        />
      </ListGroup>
    </Section>
  );
}
