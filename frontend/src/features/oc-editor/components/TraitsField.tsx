import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';

import { mergeTraits, OC_CONSTRAINTS, type OcValues } from '../ocSchema';

const MAX_TRAIT_COUNT = OC_CONSTRAINTS.traits.maxItems;
const DISPLAYED_SUGGESTION_COUNT = 5;

export function TraitsField({ form }: { form: UseFormReturn<OcValues> }) {
  const { t } = useTranslation();
  const { value: traits, onChange: setTraits } = useController({ control: form.control, name: 'traits' }).field;
  const [isInputVisible, setIsInputVisible] = useState(false);
  const canAddTrait = traits.length < MAX_TRAIT_COUNT;
  const suggestions = Object.values(t('ocs.traits.suggestions', { returnObjects: true }))
    .filter((suggestion) => !traits.some((trait) => trait.toLowerCase() === suggestion))
    .slice(0, canAddTrait ? DISPLAYED_SUGGESTION_COUNT : 0);

  async function addDraftTraits(): Promise<void> {
    if (!(await form.trigger('traitDraft'))) return;
    setTraits(mergeTraits(traits, form.getValues('traitDraft')));
    form.resetField('traitDraft');
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('ocs.fields.traits')} detail={`${traits.length}/${MAX_TRAIT_COUNT}`} />
      <View className="flex-row flex-wrap gap-2">
        {traits.map((trait) => (
          <Chip
            key={trait}
            label={trait}
            accessibilityLabel={t('ocs.traits.remove', { trait })}
            trailingIcon="close"
            isSelected
            onPress={() => setTraits(traits.filter((otherTrait) => otherTrait !== trait))}
          />
        ))}
        {suggestions.map((trait) => (
          <Chip
            key={trait}
            label={trait}
            accessibilityLabel={t('ocs.traits.add', { trait })}
            icon="add"
            onPress={() => setTraits([...traits, trait])}
          />
        ))}
        {canAddTrait && !isInputVisible && (
          <Chip label={t('ocs.traits.custom')} icon="add" onPress={() => setIsInputVisible(true)} />
        )}
      </View>
      {isInputVisible && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <FormTextField
              control={form.control}
              name="traitDraft"
              label={t('ocs.traits.inputLabel')}
              isLabelHidden
              placeholder={t('ocs.traits.inputPlaceholder')}
              autoFocus
              autoCapitalize="none"
              submitBehavior="submit"
              onSubmitEditing={addDraftTraits}
            />
          </View>
          <View className="pt-0.5">
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={t('ocs.traits.addDraft')}
              onPress={addDraftTraits}
            />
          </View>
        </View>
      )}
    </View>
  );
}
