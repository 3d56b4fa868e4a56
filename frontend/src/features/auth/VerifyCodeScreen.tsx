import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { hasErrorCode } from '@/integrations/apiResult';
import { useVerifySignInCodeMutation } from '@/services/auth';
import { getErrorMessage } from '@/services/errorMessages';

import { CODE_LENGTH, CodeInput } from './components/CodeInput';
import { ResendCodeButton } from './components/ResendCodeButton';

export function VerifyCodeScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();

  // A link can open this route without an address.
  return email ? <VerifyCodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function VerifyCodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [verifySignInCode, { error, isLoading, isSuccess, reset }] = useVerifySignInCodeMutation();
  const isBusy = isLoading || isSuccess;

  function changeCode(nextCode: string): void {
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) void verifySignInCode({ email, code: nextCode });
    else reset();
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView
        contentClassName="gap-4 px-4"
        footer={
          <Button
            label={t('auth.signIn')}
            isBusy={isBusy}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => verifySignInCode({ email, code })}
          />
        }
      >
        <View className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconTile icon="mail-unread" color="brand" />
            <AppText role="heading" variant="heading" className="flex-1">
              {t('auth.verifyTitle')}
            </AppText>
          </View>
          <View>
            <AppText color="muted">{t('auth.verifyDescription')}</AppText>
            <AppText font="semibold">{email}</AppText>
          </View>
        </View>
        <CodeInput code={code} onChange={changeCode} hasError={hasErrorCode(error, 'invalid_sign_in_code')} />
        {error && <Notice message={getErrorMessage(error)} />}
        <ResendCodeButton email={email} onResent={() => changeCode('')} />
      </ScreenScrollView>
    </Screen>
  );
}
