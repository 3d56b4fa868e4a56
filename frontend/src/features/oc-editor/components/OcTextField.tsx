import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import type { TextFieldProps } from '@/components/forms/TextField';

import { OC_CONSTRAINTS, type OcValues } from '../ocSchema';

type Props = Omit<TextFieldProps, 'label'> & {
  control: Control<OcValues>;
  name: 'name' | 'appearance' | 'backstory' | 'speakingStyle' | 'greeting';
};

export function OcTextField({ name, ...fieldProps }: Props) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name={name}
      label={t(`ocs.fields.${name}`)}
      placeholder={t(`ocs.editor.placeholders.${name}`)}
      characterLimit={OC_CONSTRAINTS[name].maxLength}
      {...fieldProps}
    />
  );
}
