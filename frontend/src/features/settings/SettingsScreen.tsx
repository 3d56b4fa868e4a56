import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/account/useSignOut';
import { AppText } from '@/components/AppText';
import { MenuRow } from '@/components/MenuRow';
import { PanelSection } from '@/components/PanelSection';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getLanguage } from '@/i18n';
import { useListBlockedUsersInfiniteQuery } from '@/services/blocks';
import { useGetCreditAccountQuery } from '@/services/credits';
import { selectPreferences } from '@/store/preferences';
import { formatNumber } from '@/utils/formatNumbers';

import { NotificationSettings } from './components/NotificationSettings';
import { LANGUAGE_NAMES } from './languageNames';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { appearance } = useAppSelector(selectPreferences);
  const { data: credits } = useGetCreditAccountQuery();
  const blockedCount = useListBlockedUsersInfiniteQuery().data?.pages[0]?.totalCount;
  const { signOut, isSyncing } = useSignOut();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView contentClassName="gap-4 px-4 pt-4">
        <NotificationSettings />
        <PanelSection title={t('settings.appSection')}>
          <MenuRow
            icon="language-outline"
            label={t('settings.language')}
            value={LANGUAGE_NAMES[getLanguage()]}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/settings/language')}
          />
          <MenuRow
            icon="contrast-outline"
            label={t('settings.appearance')}
            value={t(`settings.appearances.${appearance}`)}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/settings/appearance')}
          />
          <MenuRow
            icon="flash-outline"
            label={t('settings.credits')}
            value={credits && formatNumber(credits.balance)}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/credits')}
          />
        </PanelSection>
        <PanelSection title={t('settings.accountSection')}>
          <MenuRow
            icon="ban-outline"
            label={t('blocking.listTitle')}
            value={blockedCount ? formatNumber(blockedCount) : undefined}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/settings/blocked-users')}
          />
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('auth.rules')}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/rules')}
          />
          <MenuRow
            icon="log-out-outline"
            label={t('account.signOut')}
            value={isSyncing ? t('settings.syncing') : undefined}
            onPress={signOut}
          />
          <MenuRow
            icon="trash-outline"
            label={t('account.requestDeletion')}
            isDestructive
            onPress={() => router.navigate('/settings/data-deletion')}
          />
        </PanelSection>
        <AppText variant="caption" color="muted" className="text-center">
          {t('account.signedInAs', { email: user.authSubject })}
          {'\n'}
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
