import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { API_CONSTRAINTS } from '@/services/generated/constraints';

type Props = {
  title: string;
  /** Shows an error while `title` is blank. */
  isRequired: boolean;
  onChange: (title: string) => void;
  onFocus: () => void;
};

/** An autosave has no form that could report an invalid title, so the field accepts only a valid one. */
function normalizeTitle(text: string): string {
  return Array.from(text.replaceAll('\n', ' ')).slice(0, API_CONSTRAINTS.FanficSaveRequest.title.maxLength).join('');
}

export function TitleField({ title, isRequired, onChange, onFocus }: Props) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  return (
    <View className="px-5 pb-1">
      <TextInput
        multiline
        aria-label={t('fanfic.editor.title')}
        placeholder={t('fanfic.editor.title')}
        value={title}
        onChangeText={(text) => onChange(normalizeTitle(text))}
        onFocus={onFocus}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        keyboardAppearance={colorScheme}
        className="max-h-28 min-h-11 px-0 py-1.5 outline-none [field-sizing:content]"
        style={{ fontFamily: FONT_FAMILIES.storyBold, fontSize: 26, color: colors.foreground }}
      />
      {isRequired && !title.trim() && (
        <AppText role="alert" variant="caption" color="danger" className="pb-1">
          {t('fanfic.publishing.titleRequired')}
        </AppText>
      )}
    </View>
  );
}
