import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { API_CONSTRAINTS } from '@/services/generated/constraints';

const { fontFamily, fontSize } = TEXT_STYLES.body;

export function InstructionField({ label, ...inputProps }: TextInputProps & { label: string }) {
  const { colors, colorScheme } = useTheme();

  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      maxLength={API_CONSTRAINTS.ContinuationRequest.instruction.maxLength}
      returnKeyType="go"
      placeholderTextColor={colors.muted}
      selectionColor={colors['ai-accent']}
      keyboardAppearance={colorScheme}
      className="min-h-11 rounded-full border border-border bg-background px-4 py-0 outline-none focus:border-ai-accent"
      style={{ fontFamily, fontSize, color: colors.foreground }}
      {...inputProps}
    />
  );
}
