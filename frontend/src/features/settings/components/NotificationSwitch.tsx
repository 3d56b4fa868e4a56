import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { useToggleRequest } from '@/components/useToggleRequest';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MeResponse } from '@/services/generated/schema';
import { useUpdateMeMutation } from '@/services/me';

type Props = { icon: IconName; fieldName: Extract<keyof MeResponse, `notify${string}`> };

export function NotificationSwitch({ icon, fieldName }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const savedValue = useCurrentUser()[fieldName];
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const pendingValue = isLoading ? originalArgs?.[fieldName] : null;
  const toggleValue = useToggleRequest(() => updateMe({ [fieldName]: !savedValue }).unwrap());

  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.${fieldName}`)}
      value={pendingValue ?? savedValue}
      isDisabled={!isOnline}
      onChange={toggleValue}
    />
  );
}
