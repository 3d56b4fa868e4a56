import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactRow } from '@/components/account/ContactRow';
import { AppText } from '@/components/AppText';
import { ExternalLinkRow } from '@/components/ExternalLinkRow';
import { InfoRow } from '@/components/InfoRow';
import { PanelSection } from '@/components/PanelSection';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { listHelplines } from '@/utils/helplines';

const SECTIONS = [
  {
    titleKey: 'rules.rulesSection',
    entries: [
      { name: 'kindness', icon: 'heart', color: 'brand' },
      { name: 'teenSafety', icon: 'shield-checkmark', color: 'success' },
      { name: 'harm', icon: 'bandage', color: 'danger' },
      { name: 'privacy', icon: 'lock-closed', color: 'info' },
      { name: 'ownWork', icon: 'brush', color: 'ai-accent' },
      { name: 'spam', icon: 'megaphone', color: 'warning' },
    ],
  },
  {
    titleKey: 'rules.safetySection',
    entries: [
      { name: 'ai', icon: 'sparkles', color: 'ai-accent' },
      { name: 'reporting', icon: 'flag', color: 'warning' },
      { name: 'blocking', icon: 'ban', color: 'danger' },
    ],
  },
] as const;

export function RulesScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('rules.title')} />
      <ScreenScrollView>
        <View className="gap-1.5">
          <AppText variant="heading">{t('rules.heading')}</AppText>
          <AppText color="muted">{t('rules.introduction')}</AppText>
        </View>
        {SECTIONS.map(({ titleKey, entries }) => (
          <PanelSection key={titleKey} title={t(titleKey)} panelClassName="gap-4 p-4">
            {entries.map(({ name, icon, color }) => (
              <InfoRow key={name} icon={icon} color={color} {...t(`rules.entries.${name}`, { returnObjects: true })} />
            ))}
          </PanelSection>
        ))}
        <PanelSection title={t('rules.supportSection')}>
          {listHelplines().map(({ region, phoneNumber }) => (
            <ExternalLinkRow
              key={region}
              icon="call-outline"
              label={t(`rules.helplines.${region}`)}
              detail={phoneNumber}
              url={`tel:${phoneNumber}`}
            />
          ))}
          <ExternalLinkRow
            icon="globe-outline"
            label={t('rules.helplineDirectory')}
            detail="findahelpline.com"
            url="https://findahelpline.com"
          />
        </PanelSection>
        <PanelSection title={t('rules.contactSection')}>
          <ContactRow />
        </PanelSection>
      </ScreenScrollView>
    </Screen>
  );
}
