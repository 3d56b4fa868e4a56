import { View } from 'react-native';

import { formatDay, formatTimeOfDay } from '@/utils/formatDates';

import { AppText } from '../AppText';

/** Today · 3:05 PM */
export function formatMessageTime(timestamp: string): string {
  return `${formatDay(timestamp)} · ${formatTimeOfDay(timestamp)}`;
}

export function TimeSeparator({ timestamp }: { timestamp: string }) {
  return (
    <View className="items-center pb-2 pt-3">
      <View className="rounded-full bg-background/90 px-3 py-1">
        <AppText variant="badge" color="muted">
          {formatMessageTime(timestamp)}
        </AppText>
      </View>
    </View>
  );
}
