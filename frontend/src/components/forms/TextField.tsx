import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/formatNumbers';
import { countCharacters } from '@/utils/textValidation';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { SectionHeader } from '../SectionHeader';

const { fontFamily, fontSize, lineHeight } = TEXT_STYLES.body;
const VERTICAL_PADDING = 12;

export type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'className' | 'style'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows a counter. Longer text is kept, so that the form can report it without loss. */
  characterLimit?: number;
  /** The minimum height of a multiline field, in lines. */
  minLineCount?: number;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  characterLimit,
  minLineCount = 2,
  icon,
  hint,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value = '' } = inputProps;
  const counter = characterLimit
    ? `${formatNumber(countCharacters(value))}/${formatNumber(characterLimit)}`
    : undefined;
  const isOverLimit = countCharacters(value) > (characterLimit ?? Infinity);
  const validBorderClass = isFocused ? 'border-brand' : 'border-border';
  const footnote = errorMessage ?? hint;

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <SectionHeader title={label} detail={counter} detailColor={isOverLimit ? 'danger' : 'muted'} />
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-card border bg-card-background px-4',
          errorMessage ? 'border-danger' : validBorderClass,
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          keyboardAppearance={colorScheme}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-w-0 flex-1 px-0 outline-none [field-sizing:content]"
          style={{
            fontFamily,
            fontSize,
            // iOS misaligns the text of a single-line input that has a lineHeight.
            lineHeight: multiline ? lineHeight : undefined,
            color: colors.foreground,
            paddingVertical: VERTICAL_PADDING,
            minHeight: (multiline ? minLineCount : 1) * lineHeight + 2 * VERTICAL_PADDING,
          }}
          {...inputProps}
        />
      </View>
      {footnote ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'danger' : 'muted'}
          className="px-1"
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
