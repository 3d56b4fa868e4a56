import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

import { IconButton } from '../IconButton';
import type { MessageListRow } from './messageListItems';

type Props = { rows: MessageListRow[]; onPress: () => void };

/** Its badge counts the messages that have been appended to `rows` since it appeared. */
export function JumpToLatestButton({ rows, onPress }: Props) {
  const { t } = useTranslation();
  const newestFirstIds = rows
    .filter(({ createdAt }) => createdAt)
    .map(({ id }) => id)
    .reverse();
  const [lastSeenId = ''] = useState(newestFirstIds[0]);

  return (
    <View
      className="absolute bottom-3 right-4 rounded-full border border-border"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <IconButton
        icon="arrow-down"
        variant="filled"
        accessibilityLabel={t('chat.jumpToLatest')}
        badgeCount={Math.max(0, newestFirstIds.indexOf(lastSeenId))}
        onPress={onPress}
      />
    </View>
  );
}
