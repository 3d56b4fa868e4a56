import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelSection } from '@/components/PanelSection';
import { OfflineNotice } from '@/components/states/OfflineNotice';

import { NotificationSwitch } from './NotificationSwitch';
import { PushPermissionNotice } from './PushPermissionNotice';

export function NotificationSettings() {
  const { t } = useTranslation();

  return (
    <View className="gap-2">
      <PanelSection title={t('notifications.title')}>
        <NotificationSwitch icon="moon-outline" fieldName="notifyProactiveMessages" />
        <NotificationSwitch icon="chatbubble-outline" fieldName="notifyRepliesAndFollows" />
        <NotificationSwitch icon="sparkles-outline" fieldName="notifyFinishedJobs" />
      </PanelSection>
      <OfflineNotice message={t('settings.offline')} />
      <PushPermissionNotice />
    </View>
  );
}
