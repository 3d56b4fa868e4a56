import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { FeedTab, PostResponse } from '@/services/generated/schema';

import { DiscoverFeed } from './components/DiscoverFeed';
import { FollowingFeed } from './components/FollowingFeed';
import { SwipePager } from './components/SwipePager';

const FEED_TABS: FeedTab[] = ['following', 'discover'];
const FEED_COMPONENTS = { following: FollowingFeed, discover: DiscoverFeed };

export function HomeScreen() {
  const { t } = useTranslation();
  const [activeTab, setActiveTab] = useState<FeedTab>('following');
  const activeListRef = useRef<FlashListRef<PostResponse>>(null);
  useScrollToTop(activeListRef);

  return (
    <Screen>
      <TabHeader
        title={t('common.appName')}
        actions={
          <>
            <IconButton
              icon="search"
              variant="filled"
              accessibilityLabel={t('idols.search')}
              onPress={() => router.navigate('/idols')}
            />
            <NotificationBell />
          </>
        }
      />
      <UnderlineTabs
        options={FEED_TABS.map((tab) => ({ value: tab, label: t(`feed.tabs.${tab}`) }))}
        value={activeTab}
        onChange={setActiveTab}
      />
      <SwipePager
        pages={FEED_TABS}
        activePage={activeTab}
        onChange={setActiveTab}
        renderPage={(tab) => {
          const Feed = FEED_COMPONENTS[tab];
          return <Feed ref={tab === activeTab ? activeListRef : undefined} />;
        }}
      />
    </Screen>
  );
}
