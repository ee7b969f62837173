import type { ReactElement } from 'react';

import { playSelectionHaptic } from '@/components/core/feedback';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { SelectionMark } from '@/components/core/SelectionMark';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Footnote } from '@/components/layout/Section';
import { usePreference, useSystemLanguage } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { BackHeader } from '@/screens/shared/headers';
import { useSavePreferences } from '@/screens/shared/userActions';

interface LanguageOption {
  language: Language | null;
  title: string;
  subtitle?: string;
}

export function LanguageScreen(): ReactElement {
  const { translate } = useLocalizer();
  const systemLanguage = useSystemLanguage();
  const selectedLanguage = usePreference('language');
  const savePreferences = useSavePreferences();
  const options: LanguageOption[] = [
    {
      language: null,
      title: translate('settings.system'),
      subtitle: LANGUAGES[systemLanguage].nativeName,
    },
    ...LANGUAGE_CODES.map((language) => ({ language, title: LANGUAGES[language].nativeName })),
  ];

  function selectLanguage(language: Language | null): void {
    playSelectionHaptic();
    savePreferences({ language });
  }

  return (
    <ScrollScreen header={<BackHeader title={translate('settings.language.title')} />}>
      <ListGroup role="radiogroup" aria-label={translate('settings.language.title')}>
        {options.map(({ language, ...labels }) => (
          <ListRow
            key={language ?? 'system'}
            {...labels}
            role="radio"
            isChecked={language === selectedLanguage}
            accessory={<SelectionMark isSelected={language === selectedLanguage} />}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ListGroup>
      <Footnote text={translate('settings.language.note')} />
    </ScrollScreen>
  );
}
