import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { PushPermission } from '@/integrations/pushService';
import { onAppForeground } from '@/utils/subscriptions';

/** Renders nothing while the permission is granted. */
export function PushPermissionNotice() {
  const { t } = useTranslation();
  const { pushService } = useIntegrations();
  const [permission, setPermission] = useState<PushPermission>('granted');

  useEffect(() => {
    const refreshPermission = () => void pushService.getPermission().then(setPermission);
    refreshPermission();
    // The user changes the permission in the system settings.
    return onAppForeground(refreshPermission);
  }, [pushService]);

  if (permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'muted'}
      icon="notifications-off-outline"
      message={t(`settings.pushPermissions.${permission}`)}
      action={
        <Button
          label={t(isDenied ? 'media.openSettings' : 'settings.allowPushes')}
          variant="text"
          size="small"
          onPress={() => (isDenied ? Linking.openSettings() : pushService.requestPermission().then(setPermission))}
        />
      }
    />
  );
}
