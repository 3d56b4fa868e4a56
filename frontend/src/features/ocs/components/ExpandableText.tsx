import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { countCharacters } from '@/utils/textValidation';

const EXCERPT_LENGTH = 80;
// The margin over EXCERPT_LENGTH prevents collapsing just a few words.
const MAX_UNCOLLAPSED_LENGTH = 130;
const TRAILING_WORD_FRAGMENT = /[.,]?\s\S{0,15}$/;

function buildExcerpt(text: string): string {
  const leadingText = Array.from(text.replace(/\s+/g, ' ')).slice(0, EXCERPT_LENGTH).join('');
  return `${leadingText.replace(TRAILING_WORD_FRAGMENT, '')}…`;
}

export function ExpandableText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (countCharacters(text) <= MAX_UNCOLLAPSED_LENGTH) return <AppText color="muted">{text}</AppText>;
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="active:opacity-70"
    >
      <AppText color="muted">
        {isExpanded ? text : buildExcerpt(text)}{' '}
        <AppText font="semibold">{t(isExpanded ? 'ocs.detail.less' : 'ocs.detail.more')}</AppText>
      </AppText>
    </Pressable>
  );
}
