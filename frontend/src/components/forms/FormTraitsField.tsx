import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildTraitsSchema, resolveTraits, type TraitsConstraints, type TraitsValue } from '@/utils/traits';

import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../SectionHeader';
import { TextField } from './TextField';

const DISPLAYED_SUGGESTION_COUNT = 4;

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, TraitsValue>;
  label: string;
  constraints: TraitsConstraints;
  suggestions: string[];
};

export function FormTraitsField<Values extends FieldValues>({
  control,
  name,
  label,
  constraints,
  suggestions,
}: Props<Values>) {
  const { t } = useTranslation();
  const { value, onChange, ref } = useController({ control, name }).field;
  const { traits, draft }: TraitsValue = value;
  const [isInputRequested, setIsInputRequested] = useState(false);
  const canAddTrait = traits.length < constraints.maxItems;
  const isInputVisible = draft !== '' || (isInputRequested && canAddTrait);
  const errorMessage = buildTraitsSchema(constraints).safeParse(value).error?.issues[0]?.message;
  const displayedSuggestions = suggestions
    .filter((suggestion) => !traits.some((trait) => trait.toLowerCase() === suggestion.toLowerCase()))
    .slice(0, canAddTrait ? DISPLAYED_SUGGESTION_COUNT : 0);

  function commitDraft(): void {
    if (!errorMessage) onChange({ traits: resolveTraits(value), draft: '' });
  }

  return (
    <View className="gap-2">
      <SectionHeader title={label} detail={`${traits.length}/${constraints.maxItems}`} />
      <View className="flex-row flex-wrap gap-2">
        {traits.map((trait) => (
          <Chip
            key={trait}
            label={trait}
            accessibilityLabel={t('ocs.traits.remove', { trait })}
            trailingIcon="close"
            isSelected
            onPress={() => onChange({ traits: traits.filter((otherTrait) => otherTrait !== trait), draft })}
          />
        ))}
        {displayedSuggestions.map((trait) => (
          <Chip
            key={trait}
            label={trait}
            accessibilityLabel={t('ocs.traits.add', { trait })}
            icon="add"
            onPress={() => onChange({ traits: [...traits, trait], draft })}
          />
        ))}
        {canAddTrait && !isInputVisible && (
          <Chip label={t('ocs.traits.custom')} icon="add" onPress={() => setIsInputRequested(true)} />
        )}
      </View>
      {isInputVisible && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <TextField
              ref={ref}
              label={t('ocs.traits.inputLabel')}
              isLabelHidden
              placeholder={t('ocs.traits.inputPlaceholder')}
              value={draft}
              errorMessage={errorMessage}
              autoFocus={isInputRequested}
              autoCapitalize="none"
              submitBehavior="submit"
              onFocus={() => setIsInputRequested(true)}
              onChangeText={(text) => onChange({ traits, draft: text })}
              onSubmitEditing={commitDraft}
            />
          </View>
          <View className="pt-0.5">
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={t('ocs.traits.addDraft')}
              onPress={commitDraft}
            />
          </View>
        </View>
      )}
    </View>
  );
}
