import type { FontToken } from '@/constants/theme';

import { AppText } from '../AppText';
import { fitText, type TextBox } from './fitText';

type Props = { text: string; box: TextBox; color: string; font?: FontToken; className?: string };

/** Shrinks `text` to fit `box`, and truncates what still exceeds it. Renders nothing for empty text. */
export function CardText({ text, box, color, font = 'bold', className }: Props) {
  const singleSpacedText = text.trim().replace(/\s+/g, ' ');
  if (!singleSpacedText) return null;

  const { fontSize, lineHeight, maxLineCount } = fitText(singleSpacedText, box);
  return (
    <AppText
      font={font}
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      className={className}
      style={{ color, fontSize, lineHeight, maxWidth: box.width }}
    >
      {singleSpacedText}
    </AppText>
  );
}
