import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { RadioIndicator } from '@/components/RadioIndicator';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { preferencesChanged, selectPreferences, type Preferences } from '@/store/preferences';

import { ThemePreview } from './components/ThemePreview';

const APPEARANCES: Preferences['appearance'][] = ['system', 'light', 'dark'];

export function AppearanceScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <Screen>
      <ScreenHeader title={t('settings.appearance')} />
      <ScreenScrollView contentClassName="gap-3 px-4 pt-4">
        <Panel role="radiogroup" className="flex-row gap-1.5 px-2.5 pb-4 pt-3">
          {APPEARANCES.map((appearance) => {
            const isSelected = appearance === preferences.appearance;
            return (
              <Pressable
                key={appearance}
                role="radio"
                aria-checked={isSelected}
                onPress={() => dispatch(preferencesChanged({ appearance }))}
                className="flex-1 items-center gap-2 active:opacity-70"
              >
                <View
                  className={clsx(
                    'aspect-[3/5] w-full rounded-tile border-2 p-[3px]',
                    isSelected ? 'border-brand' : 'border-brand/0',
                  )}
                >
                  <ThemePreview appearance={appearance} />
                </View>
                <AppText variant="label" className="text-center">
                  {t(`settings.appearances.${appearance}`)}
                </AppText>
                <RadioIndicator isSelected={isSelected} />
              </Pressable>
            );
          })}
        </Panel>
        <AppText variant="caption" color="muted" className="px-4">
          {t('settings.appearanceHint')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
