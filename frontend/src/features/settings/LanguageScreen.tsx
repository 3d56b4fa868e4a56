import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { RadioRow } from '@/components/RadioRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getDeviceLanguage } from '@/i18n';
import { preferencesChanged, selectPreferences, type Preferences } from '@/store/preferences';

import { LANGUAGE_NAMES, LANGUAGES } from './languageNames';

type LanguageOption = { language: Preferences['language']; label: string; description: string };

export function LanguageScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const options: LanguageOption[] = [
    { language: 'system', label: t('settings.systemLanguage'), description: LANGUAGE_NAMES[getDeviceLanguage()] },
    ...LANGUAGES.map((language) => ({
      language,
      label: LANGUAGE_NAMES[language],
      description: t(`settings.languages.${language}`),
    })),
  ];

  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScreenScrollView contentClassName="gap-3 px-4 pt-4">
        <Panel role="radiogroup" className="py-1">
          {options.map(({ language, label, description }) => (
            <RadioRow
              key={language}
              label={label}
              description={description}
              isSelected={language === preferences.language}
              onPress={() => dispatch(preferencesChanged({ language }))}
            />
          ))}
        </Panel>
        <AppText variant="caption" color="muted" className="px-4">
          {t('settings.languageHint')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
