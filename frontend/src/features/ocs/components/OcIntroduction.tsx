import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { OcResponse } from '@/services/generated/schema';
import { countCharacters } from '@/utils/textValidation';

import { ExpandableText } from './ExpandableText';
import { PublishOcButton } from './PublishOcButton';

const MAX_DISPLAY_NAME_LENGTH = 14;

const VISIBILITY_ICONS = { public: 'globe-outline', private: 'lock-closed', hidden: 'eye-off' } as const;

function OcByline({ oc }: { oc: OcResponse }) {
  const { t } = useTranslation();
  const { owner, isOwn } = oc;
  const visibility = oc.isHidden ? 'hidden' : oc.visibility;

  return (
    <Pressable
      role="link"
      hitSlop={13}
      onPress={() => router.navigate(`/users/${owner.id}`)}
      className="flex-row items-center gap-1.5 active:opacity-60"
    >
      {isOwn ? (
        <Icon name={VISIBILITY_ICONS[visibility]} size={13} color="muted" />
      ) : (
        <Avatar name={owner.displayName} media={owner.avatar} size={22} />
      )}
      <AppText variant="caption" color="muted" className="shrink">
        {t('ocs.detail.byline', { visibility: t(`ocs.visibility.${visibility}`), handle: owner.handle })}
      </AppText>
    </Pressable>
  );
}

export function OcIntroduction({ oc }: { oc: OcResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canPublish = oc.isOwn && !oc.isHidden;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="max-w-full">
          <AppText role="heading" variant={countCharacters(oc.name) > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}>
            {oc.name}
          </AppText>
          <OcByline oc={oc} />
        </View>
        {canPublish && <PublishOcButton oc={oc} isDisabled={!isOnline} />}
      </View>
      {canPublish && <OfflineNotice message={t('common.offlinePublishing')} />}
      {oc.isHidden && <Notice tone="warning" icon="eye-off-outline" message={t('ocs.detail.hidden')} />}
      {oc.traits.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {oc.traits.map((trait) => (
            <Chip key={trait} label={trait} />
          ))}
        </View>
      )}
      {oc.backstory ? <ExpandableText text={oc.backstory} /> : null}
    </View>
  );
}
