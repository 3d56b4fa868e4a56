import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeader } from '@/components/SectionHeader';
import type { GenJobStyle } from '@/services/generated/schema';

import { GEN_JOB_STYLES } from '../generateFormSchema';
import { STYLE_PREVIEWS } from '../stylePreviews';
import { SelectionRing } from './SelectionRing';

const PREVIEW_RADIUS = 16;

type Props = { value: GenJobStyle; onChange: (style: GenJobStyle) => void };

export function StylePicker({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('generation.form.style')} />
      <View role="radiogroup" aria-label={t('generation.form.style')} className="flex-row gap-2.5">
        {GEN_JOB_STYLES.map((style) => (
          <Pressable
            key={style}
            role="radio"
            aria-checked={style === value}
            onPress={() => onChange(style)}
            className="flex-1 gap-1.5 active:opacity-70"
          >
            <View>
              <Image
                source={STYLE_PREVIEWS[style]}
                accessibilityLabel=""
                style={{ width: '100%', aspectRatio: 6 / 5, borderRadius: PREVIEW_RADIUS }}
              />
              {style === value && <SelectionRing radius={PREVIEW_RADIUS} />}
            </View>
            <AppText
              variant="caption"
              font="semibold"
              color={style === value ? 'foreground' : 'muted'}
              className="text-center"
            >
              {t(`generation.styles.${style}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
