import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/hooks/useTheme';
import { API_CONSTRAINTS } from '@/services/generated/constraints';

export const CODE_LENGTH = API_CONSTRAINTS.SignInVerificationRequest.code.maxLength;

/** Returns the digits of `text`. Appended digits replace `previousCode` if either is a whole code. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isReplacement = appendedDigits !== '' && Math.max(appendedDigits.length, previousCode.length) >= CODE_LENGTH;
  return (isReplacement ? appendedDigits : digits).slice(0, CODE_LENGTH);
}

type Props = { code: string; onChange: (code: string) => void; hasError: boolean };

/** One transparent input covers the digit cells, so that paste and autofill behave as in any text field. */
export function CodeInput({ code, onChange, hasError }: Props) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();

  function getBorderClass(index: number): string {
    if (hasError) return 'border-danger';
    return index === code.length ? 'border-brand' : 'border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-thumbnail border-2 bg-card-background',
              getBorderClass(index),
            )}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        autoFocus
        caretHidden
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
