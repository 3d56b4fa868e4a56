import { View } from 'react-native';

import { SupportCard } from '@/components/SupportCard';
import { useAppDispatch } from '@/hooks/useAppStore';
import { draftChanged } from '@/store/outbox/composerDrafts';

export function RoomSupportCard({ roomId }: { roomId: string }) {
  const dispatch = useAppDispatch();

  return (
    <View className="px-4 pt-2">
      <SupportCard onDismiss={() => dispatch(draftChanged({ conversationId: roomId, refusal: undefined }))} />
    </View>
  );
}
