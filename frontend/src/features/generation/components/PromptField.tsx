import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/forms/FormTextField';
import { GUTTER } from '@/constants/theme';
import type { GenJobKind } from '@/services/generated/schema';
import type { GenJobSettings } from '@/utils/genJobs';

import { MAX_PROMPT_LENGTH } from '../generateFormSchema';

const IDEA_KEYS = {
  image: ['outfit', 'stage', 'cafe', 'festival', 'snow', 'space'],
  video: ['wave', 'dance', 'petals', 'breeze'],
} as const;

type Props = { control: Control<GenJobSettings>; kind: GenJobKind };

export function PromptField({ control, kind }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'prompt' });
  const prompt = field.value.trim();
  const isUneditedIdea = [...IDEA_KEYS.image, ...IDEA_KEYS.video].some(
    (key) => prompt === t(`generation.ideas.${key}.prompt`),
  );

  // An idea replaces another idea, and is appended to the user's own text.
  function applyIdea(ideaPrompt: string): void {
    field.onChange(prompt && !isUneditedIdea ? `${prompt}\n${ideaPrompt}` : ideaPrompt);
  }

  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="prompt"
        label={t('generation.form.prompt')}
        placeholder={t(`generation.form.promptPlaceholder.${kind}`)}
        characterLimit={MAX_PROMPT_LENGTH}
        multiline
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {IDEA_KEYS[kind].map((key) => (
          <Chip
            key={key}
            label={t(`generation.ideas.${key}.label`)}
            onPress={() => applyIdea(t(`generation.ideas.${key}.prompt`))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
