import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { MediaResponse } from '@/services/generated/schema';

import { OverlayBadge } from '../OverlayBadge';

type Props = {
  media: MediaResponse[];
  width: number;
  aspectRatio: number;
  renderMedia: (media: MediaResponse) => ReactNode;
  onPress: (index: number) => void;
};

/** Uses Gesture Handler's ScrollView, which takes a swipe before the Home pager does. */
export function MediaCarousel({ media, width, aspectRatio, renderMedia, onPress }: Props) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const size = { width, height: width / aspectRatio };

  const pages = media.map((item, index) => (
    <Pressable
      key={item.id}
      role="button"
      aria-label={t('posts.mediaPosition', { position: index + 1, total: media.length })}
      onPress={() => onPress(index)}
      className="active:opacity-90"
      style={size}
    >
      {renderMedia(item)}
    </Pressable>
  ));
  if (media.length === 1) return pages;

  return (
    <View style={size}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {pages}
      </ScrollView>
      <OverlayBadge corner="right" label={`${pageIndex + 1}/${media.length}`} />
    </View>
  );
}
