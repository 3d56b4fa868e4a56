import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { TextVariant } from '@/constants/theme';

const EXCERPT_LENGTH = 240;

type Props = { text: string; variant?: TextVariant };

export function SnapshotText({ text, variant }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = Array.from(text).slice(0, EXCERPT_LENGTH).join('');
  const isLong = excerpt !== text;
  const visibleText = isLong && !isExpanded ? `${excerpt.trimEnd()}…` : text;

  return (
    <View className="gap-2">
      {/* iOS draws nothing for a text view as tall as a whole story. */}
      {visibleText.split(/\n+/).map((paragraph, index) => (
        <AppText key={index} variant={variant}>
          {paragraph}
        </AppText>
      ))}
      {isLong && (
        <Button
          label={t(isExpanded ? 'moderation.collapseText' : 'moderation.expandText')}
          variant="text"
          size="small"
          className="-my-2 -ml-4 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
