import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MessageText } from '@/components/chat/MessageText';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';
import type { OcResponse } from '@/services/generated/schema';

import { SuggestionCard } from './SuggestionCard';

const FIELDS = [
  { name: 'appearance', icon: 'color-palette' },
  { name: 'speakingStyle', icon: 'chatbubbles' },
  { name: 'greeting', icon: 'hand-left' },
] as const;

export function OcAboutPanel({ oc }: { oc: OcResponse }) {
  const { t } = useTranslation();
  const filledFields = FIELDS.filter(({ name }) => oc[name]);

  if (filledFields.length === 0) {
    return oc.isOwn ? (
      <SuggestionCard
        icon="create"
        title={t('ocs.detail.completeTitle')}
        description={t('ocs.detail.completeDescription')}
        onPress={() => router.navigate(`/oc/${oc.id}/edit`)}
      />
    ) : null;
  }
  return (
    <Panel className="gap-4 p-4">
      {filledFields.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <IconTile icon={icon} size={36} />
          <View className="flex-1">
            <AppText variant="caption" color="muted">
              {t(`ocs.fields.${name}`)}
            </AppText>
            {name === 'greeting' ? <MessageText body={oc.greeting} /> : <AppText>{oc[name]}</AppText>}
          </View>
        </View>
      ))}
    </Panel>
  );
}
