import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getDeviceLanguage } from '@/i18n';
import { preferencesChanged, selectPreferences, type Preferences } from '@/store/preferences';

import { RadioIndicator } from './components/RadioIndicator';
import { LANGUAGE_NAMES, LANGUAGES } from './languageNames';

type LanguageOption = { language: Preferences['language']; label: string; detail: string };

export function LanguageScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const options: LanguageOption[] = [
    { language: 'system', label: t('settings.systemLanguage'), detail: LANGUAGE_NAMES[getDeviceLanguage()] },
    ...LANGUAGES.map((language) => ({
      language,
      label: LANGUAGE_NAMES[language],
      detail: t(`settings.languages.${language}`),
    })),
  ];

  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScreenScrollView contentClassName="gap-3 px-4 pt-4">
        <Panel role="radiogroup" className="py-1">
          {options.map(({ language, label, detail }) => (
            <Pressable
              key={language}
              role="radio"
              aria-label={label}
              aria-checked={language === preferences.language}
              onPress={() => dispatch(preferencesChanged({ language }))}
              className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
            >
              <View className="flex-1">
                <AppText font="semibold">{label}</AppText>
                <AppText variant="caption" color="muted">
                  {detail}
                </AppText>
              </View>
              <RadioIndicator isSelected={language === preferences.language} />
            </Pressable>
          ))}
        </Panel>
        <AppText variant="caption" color="muted" className="px-4">
          {t('settings.languageHint')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
