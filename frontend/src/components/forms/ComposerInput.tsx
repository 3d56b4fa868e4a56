import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = Pick<TextInputProps, 'value' | 'onChangeText'> & {
  /** Also the accessibility label. */
  placeholder: string;
  isInvalid: boolean;
  ref?: Ref<TextInput>;
};

/** The input beside a Send button. It grows with its text, up to five lines. */
export function ComposerInput({ isInvalid, ...inputProps }: Props) {
  const { colors, colorScheme } = useTheme();

  return (
    <TextInput
      multiline
      aria-label={inputProps.placeholder}
      placeholderTextColor={colors.muted}
      selectionColor={colors.brand}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      className={clsx(
        'max-h-[132px] min-h-11 min-w-0 flex-1 rounded-[22px] border bg-card-background px-4 py-2.5 outline-none [field-sizing:content]',
        isInvalid ? 'border-danger' : 'border-border',
      )}
      style={[TEXT_STYLES.body, { color: colors.foreground }]}
      {...inputProps}
    />
  );
}
