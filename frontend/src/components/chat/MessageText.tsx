import type { FontToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { parseMarkup, type MessageSegment } from '@/utils/messageMarkup';

import { AppText } from '../AppText';

const SEGMENT_FONTS: Record<MessageSegment['style'], FontToken> = {
  speech: 'regular',
  action: 'italic',
  emphasis: 'semibold',
};

// CJK fonts have no italics, and an own bubble has one text color, so these actions need a background there.
const CJK_PATTERN = /[\u3040-\ud7af]/;

type Props = { body: string; isOwn?: boolean; isStreaming?: boolean };

export function MessageText({ body, isOwn = false, isStreaming = false }: Props) {
  const { colors } = useTheme();
  const speechColor = isOwn ? 'white' : 'foreground';
  const actionColor = isOwn ? 'white' : 'ai-accent';

  return (
    <AppText color={speechColor}>
      {parseMarkup(body, isStreaming).map(({ text, style }, index) => (
        <AppText
          key={index}
          font={SEGMENT_FONTS[style]}
          color={style === 'action' ? actionColor : speechColor}
          style={isOwn && style === 'action' && CJK_PATTERN.test(text) && { backgroundColor: `${colors.scrim}40` }}
        >
          {text}
        </AppText>
      ))}
      {isStreaming && (
        <AppText aria-hidden color="ai-accent">
          {'\u00A0●'}
        </AppText>
      )}
    </AppText>
  );
}
