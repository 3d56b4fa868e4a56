import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IdolSummary } from '@/services/generated/schema';

import { AppText } from '../../AppText';
import { Avatar } from '../../Avatar';
import { GradientFill } from '../../GradientFill';

type Props = { idol: IdolSummary; text: string; maxLineCount?: number; isCompact?: boolean };

/** An idol post without media: its text on a tint of the idol's signature color. */
export function IdolNoteCover({ idol, text, maxLineCount, isCompact = false }: Props) {
  return (
    <View className={clsx('gap-2.5', isCompact ? 'p-3.5' : 'px-5 py-8')}>
      <GradientFill colors={[`${idol.signatureColor}59`, `${idol.signatureColor}1F`]} direction="diagonal" />
      {isCompact && <Avatar name={idol.name} media={idol.avatar} size={40} ringColor={idol.signatureColor} />}
      <AppText variant={isCompact ? 'label' : 'subheading'} numberOfLines={maxLineCount}>
        {text}
      </AppText>
    </View>
  );
}
