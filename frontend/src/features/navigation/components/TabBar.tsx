import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { BRAND_GLOW, BRAND_GRADIENT, FLOATING_SHADOW, GUTTER, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useGetOcUnreadCountQuery } from '@/services/ocs';
import { usePartyUnreadCount } from '@/services/partyRooms';

import { CreateMenu } from './CreateMenu';
import { TabButton, type TabName } from './TabButton';

// Below this window width, adjacent labels would touch.
const COMPACT_BREAKPOINT = 360;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isCompact = useWindowDimensions().width < COMPACT_BREAKPOINT;
  const horizontalInset = isCompact ? GUTTER / 2 : GUTTER;
  const ocUnreadCount = useGetOcUnreadCountQuery().data?.unreadCount;
  const partyUnreadCount = usePartyUnreadCount();
  const [isCreateMenuOpen, setIsCreateMenuOpen] = useState(false);

  function buildTabProps(name: TabName) {
    const route = state.routes.find((candidate) => candidate.name === name);
    return {
      name,
      isCompact,
      isSelected: route === state.routes[state.index],
      onPress() {
        // useScrollToTop listens for tabPress.
        navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
        navigation.navigate(name);
      },
    };
  }

  return (
    <View
      role="tablist"
      className="absolute flex-row items-center rounded-full border border-border bg-card-background px-1"
      style={{
        left: horizontalInset,
        right: horizontalInset,
        bottom: bottomInset,
        height: TAB_BAR_HEIGHT,
        boxShadow: FLOATING_SHADOW,
      }}
    >
      <View className="h-full flex-1 flex-row">
        <TabButton {...buildTabProps('index')} />
        <TabButton {...buildTabProps('characters')} unreadCount={ocUnreadCount} />
      </View>
      <Pressable
        role="button"
        aria-label={t('navigation.create')}
        onPress={() => setIsCreateMenuOpen(true)}
        className="mx-1.5 rounded-full active:opacity-70"
        style={{ boxShadow: BRAND_GLOW }}
      >
        <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-full">
          <GradientFill colors={BRAND_GRADIENT} direction="diagonal" />
          <Icon name="add" size={28} color="white" />
        </View>
      </Pressable>
      <View className="h-full flex-1 flex-row">
        <TabButton {...buildTabProps('party')} unreadCount={partyUnreadCount} />
        <TabButton {...buildTabProps('profile')} />
      </View>
      <CreateMenu isOpen={isCreateMenuOpen} onClose={() => setIsCreateMenuOpen(false)} />
    </View>
  );
}
