import type { FontToken } from '@/constants/theme';
import { parseMarkup, type MessageSegment } from '@/utils/messageMarkup';

import { AppText } from '../AppText';

const SEGMENT_FONTS: Record<MessageSegment['style'], FontToken> = {
  speech: 'regular',
  action: 'italic',
  emphasis: 'semibold',
};

type Props = { body: string; isOwn: boolean; isStreaming: boolean };

export function MessageText({ body, isOwn, isStreaming }: Props) {
  const speechColor = isOwn ? 'white' : 'foreground';
  const actionColor = isOwn ? 'white' : 'ai-accent';

  return (
    <AppText color={speechColor}>
      {parseMarkup(body, isStreaming).map(({ text, style }, index) => (
        <AppText key={index} font={SEGMENT_FONTS[style]} color={style === 'action' ? actionColor : speechColor}>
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
