import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { AppLogo } from '@/components/AppLogo';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { GradientFill } from '@/components/GradientFill';
import { LightStatusBar } from '@/components/screen/LightStatusBar';
import { Screen } from '@/components/screen/Screen';
import { ThemeScope } from '@/components/ThemeScope';
import { THEME_COLORS } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { getLanguage, i18n } from '@/i18n';
import { useSendSignInCodeMutation } from '@/services/auth';
import { getErrorMessage } from '@/services/errorMessages';

const { background } = THEME_COLORS.dark;

// The server makes the full check; this one catches an incomplete address without a request.
const signInSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18n.t('auth.invalidEmail') }),
});

export function SignInScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [sendSignInCode, { isLoading }] = useSendSignInCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    const { error } = await sendSignInCode({ email, language: getLanguage() });
    if (error) setError('email', { message: getErrorMessage(error) });
    else router.navigate({ pathname: '/verify-code', params: { email } });
  });

  // The artwork fades into the dark background, so this screen is dark in both themes.
  return (
    <ThemeScope colorScheme="dark">
      <Screen isFullBleed>
        <LightStatusBar />
        <Image source={require('@assets/brand/sign-in-hero.webp')} style={styles.hero} />
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-end">
            <View className="gap-3 px-6 pt-16" style={{ paddingBottom: bottomInset }}>
              <GradientFill colors={[`${background}00`, background]} locations={[0, 0.3]} />
              <AppLogo />
              <View className="mb-3">
                <AppText role="heading" variant="display">
                  {t('common.appName')}
                </AppText>
                <AppText variant="subheading" font="regular" color="muted">
                  {t('auth.tagline')}
                </AppText>
              </View>
              <FormTextField
                control={control}
                name="email"
                label={t('auth.email')}
                placeholder={t('auth.email')}
                isLabelHidden
                icon="mail-outline"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={isLoading ? undefined : () => submitEmail()}
              />
              <Button label={t('auth.sendCode')} isBusy={isLoading} onPress={submitEmail} />
              <View className="mt-1">
                <AppText variant="caption" color="muted" className="text-center">
                  {t('auth.footnote')}
                </AppText>
                <Button label={t('auth.rules')} variant="text" size="small" onPress={() => router.navigate('/rules')} />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  hero: { position: 'absolute', top: 0, width: '100%', aspectRatio: 1170 / 1500 },
  body: { flex: 1 },
});
