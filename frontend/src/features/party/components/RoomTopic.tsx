import { useState } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';

/** Shows the first line of `topic`, and all of it when pressed. */
export function RoomTopic({ topic }: { topic: string }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      hitSlop={4}
      onPress={() => setIsExpanded(!isExpanded)}
      className="mx-4 mb-1 rounded-thumbnail border border-border bg-card-background px-3 py-2.5 active:opacity-70"
    >
      <AppText variant="caption" color="muted" numberOfLines={isExpanded ? undefined : 1} className="text-center">
        {topic}
      </AppText>
    </Pressable>
  );
}
