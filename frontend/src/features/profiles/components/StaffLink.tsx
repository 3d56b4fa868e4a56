import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { Panel } from '@/components/Panel';

const STAFF_SCREENS = {
  idol_operator: { icon: 'megaphone-outline', href: '/compose/idol-post' },
  moderator: { icon: 'shield-checkmark-outline', href: '/report-queue' },
} as const;

export function StaffLink({ role }: { role: keyof typeof STAFF_SCREENS }) {
  const { t } = useTranslation();
  const { icon, href } = STAFF_SCREENS[role];

  return (
    <Panel className="mx-4 mb-2.5">
      <MenuRow
        label={t(`profiles.staff.${role}`)}
        icon={icon}
        trailingIcon="chevron-forward"
        onPress={() => router.navigate(href)}
      />
    </Panel>
  );
}
