import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/forms/FormTextField';

import { joinTraits, MAX_TRAIT_COUNT, splitTraits, type CardValues } from '../cardValues';

type Props = { control: Control<CardValues>; ocTraits: string[] };

export function CardTraitsField({ control, ocTraits }: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'traitsText' }).field;
  const traits = splitTraits(value);
  const suggestions = ocTraits.filter((trait) => !traits.includes(trait));

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="traitsText"
        label={t('cards.builder.traitsLabel')}
        placeholder={t('cards.builder.traitsPlaceholder')}
        hint={t('cards.builder.traitsHint', { maxCount: MAX_TRAIT_COUNT })}
        autoCapitalize="none"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((trait) => (
            <Chip
              key={trait}
              label={trait}
              icon="add"
              // On a full card, the new trait displaces the first one.
              onPress={() => onChange(joinTraits([...traits, trait].slice(-MAX_TRAIT_COUNT)))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
