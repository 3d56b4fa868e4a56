import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { IconButton } from '@/components/IconButton';
import { BackButton } from '@/components/screen/BackButton';
import { LightStatusBar } from '@/components/screen/LightStatusBar';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';

import { BreakReminder } from './BreakReminder';
import { useChatMenu } from '../hooks/useChatMenu';

const FULL_DISCLOSURE_MIN_WIDTH = 375;

type Props = { oc: OcSummary; onOpenMemories: () => void };

export function ChatHeader({ oc, onOpenMemories }: Props) {
  const { t } = useTranslation();
  const { scrim } = useTheme().colors;
  const topInset = useSafeAreaInsets().top;
  const isCompact = useIsCompactWidth(FULL_DISCLOSURE_MIN_WIDTH);
  const showMenu = useChatMenu(oc);

  return (
    <View className="z-10 bg-scrim/60" style={{ paddingTop: topInset }}>
      <View className="pointer-events-none absolute inset-x-0 -bottom-20 h-20">
        {/* The opacity is eased, because a linear ramp shows an edge on a plain backdrop. */}
        <GradientFill colors={[`${scrim}99`, `${scrim}81`, `${scrim}4D`, `${scrim}18`, `${scrim}00`]} />
      </View>
      <LightStatusBar />
      <View className="min-h-[60px] flex-row items-center px-2">
        <BackButton color="white" />
        <Pressable
          role="link"
          accessibilityHint={t('chat.viewProfile')}
          onPress={() => router.navigate(`/oc/${oc.id}`)}
          className="min-h-11 flex-1 justify-center py-1 pl-1 active:opacity-70"
        >
          <AppText role="heading" variant="subheading" color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {oc.name}
          </AppText>
          <AppText variant="badge" font="regular" color="white" maxFontSizeMultiplier={1.3}>
            {t(isCompact ? 'chat.shortAiDisclosure' : 'chat.aiDisclosure')}
          </AppText>
        </Pressable>
        <IconButton
          icon="bookmark-outline"
          color="white"
          accessibilityLabel={t('chat.memories.title')}
          onPress={onOpenMemories}
        />
        <IconButton
          icon="ellipsis-horizontal"
          color="white"
          accessibilityLabel={t('common.moreOptions')}
          onPress={showMenu}
        />
      </View>
      <OfflineBanner />
      <BreakReminder />
    </View>
  );
}
