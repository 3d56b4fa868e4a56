import { skipToken } from '@reduxjs/toolkit/query';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormTraitsField } from '@/components/forms/FormTraitsField';
import type { MediaUploads } from '@/components/media/useMediaUploads';
import { Notice } from '@/components/Notice';
import { OcPicker } from '@/components/ocs/OcPicker';
import type { CardTemplate, OcSummary } from '@/services/generated/schema';
import { ocsApi, useGetOcQuery } from '@/services/ocs';
import { resolveTraits } from '@/utils/traits';

import { buildDefaultValues, CARD_CONSTRAINTS, type CardValues } from '../cardValues';
import { CardImagePicker } from './CardImagePicker';

const TEMPLATES: CardTemplate[] = ['holo', 'photocard', 'ticket', 'profile'];
const TEXT_FIELD_NAMES = ['title', 'quote', 'subtitle'] as const;

type Props = {
  form: UseFormReturn<CardValues>;
  values: CardValues;
  uploads: MediaUploads;
  /** Puts the OC and the picture before the template and the text fields. */
  isPictureFirst: boolean;
};

export function CardFormFields({ form, values, uploads, isPictureFirst }: Props) {
  const { t } = useTranslation();
  const selectedOc = useGetOcQuery(values.ocId ?? skipToken).currentData;
  const [loadOc] = ocsApi.useLazyGetOcQuery();

  /** Fills each field that is empty or still holds the value of the previous OC. */
  async function selectOc(oc: OcSummary | null): Promise<void> {
    const previous = buildDefaultValues(selectedOc);
    form.setValue('ocId', oc?.id ?? null);
    if (!values.title || values.title === previous.title) {
      form.setValue('title', oc?.name ?? '', { shouldValidate: oc !== null });
    }
    if (!values.image || values.image.id === previous.image?.id) form.setValue('image', oc?.image ?? null);

    // OcSummary has no traits. The selection can change while they load.
    const next = buildDefaultValues(oc ? (await loadOc(oc.id, true)).data : undefined);
    const traits = resolveTraits(form.getValues('personality'));
    const hasOwnTraits = traits.length > 0 && !shallowEqual(traits, previous.personality.traits);
    if (!hasOwnTraits && form.getValues('ocId') === next.ocId) form.setValue('personality', next.personality);
  }

  const pictureFields = (
    <>
      <OcPicker label={t('cards.builder.character')} selectedOcId={values.ocId} onChange={selectOc} isOptional />
      <CardImagePicker
        ocId={values.ocId}
        selectedImage={values.image}
        uploads={uploads}
        onChange={(image) => form.setValue('image', image)}
      />
    </>
  );

  return (
    <>
      {isPictureFirst && pictureFields}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1"
        contentContainerClassName="grow justify-center gap-2 px-4 py-1"
      >
        {TEMPLATES.map((template) => (
          <Chip
            key={template}
            label={t(`cards.templates.${template}`)}
            accessibilityLabel={t('cards.builder.templateLabel', { template: t(`cards.templates.${template}`) })}
            isSelected={template === values.template}
            onPress={() => form.setValue('template', template)}
          />
        ))}
      </ScrollView>
      {TEXT_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`cards.builder.${name}Label`)}
          placeholder={t(`cards.builder.${name}Placeholder`)}
          characterLimit={CARD_CONSTRAINTS[name].maxLength}
          returnKeyType="done"
        />
      ))}
      <FormTraitsField
        control={form.control}
        name="personality"
        label={t('cards.builder.traitsLabel')}
        constraints={CARD_CONSTRAINTS.traits}
        suggestions={selectedOc?.traits ?? []}
      />
      {!isPictureFirst && pictureFields}
      <Notice tone="muted" icon="lock-closed-outline" message={t('cards.builder.privacyNote')} />
    </>
  );
}
