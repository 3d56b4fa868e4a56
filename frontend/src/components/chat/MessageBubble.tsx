import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { playLightHaptic } from '@/utils/haptics';

import { MessageText } from './MessageText';
import { TypingDots } from './TypingDots';

const LONG_PRESS_DELAY_MS = 350;
const LONG_PRESS_ACTIONS = [{ name: 'activate' }, { name: 'longpress' }];

type Props = {
  body: string;
  isOwn: boolean;
  /** Shows typing dots while `body` is empty, and a cursor after it otherwise. */
  isStreaming?: boolean;
  /** Beside the bubble. */
  avatar?: ReactNode;
  /** Above the bubble. */
  label?: ReactNode;
  /** Inside the bubble, above the text. */
  badge?: ReactNode;
  /** Below the bubble. */
  footer?: ReactNode;
  onLongPress?: () => void;
};

export function MessageBubble({ body, isOwn, isStreaming = false, avatar, label, badge, footer, onLongPress }: Props) {
  const { t } = useTranslation();
  const alignmentClass = isOwn ? 'items-end' : 'items-start';

  function handleLongPress(): void {
    if (!onLongPress) return;
    playLightHaptic();
    onLongPress();
  }

  return (
    <View className={clsx('px-4 py-1', alignmentClass)}>
      <View className="max-w-[86%] flex-row items-end gap-2">
        {avatar}
        <View className={clsx('shrink gap-1', alignmentClass)}>
          {label}
          <Pressable
            accessibilityHint={onLongPress && t('chat.message.optionsHint')}
            accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
            onAccessibilityAction={handleLongPress}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={handleLongPress}
            className={clsx(
              'max-w-full gap-0.5 rounded-tile px-3.5 py-2.5 active:opacity-80',
              isOwn ? 'rounded-br-md bg-brand-fill' : 'rounded-bl-md bg-control-background/95',
            )}
          >
            {badge}
            {isStreaming && !body ? (
              <View role="status" aria-label={t('chat.message.typing')} className="h-[22px] justify-center px-1">
                <TypingDots />
              </View>
            ) : (
              <MessageText body={body} isOwn={isOwn} isStreaming={isStreaming} />
            )}
          </Pressable>
        </View>
      </View>
      {footer}
    </View>
  );
}
