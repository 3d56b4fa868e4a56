import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type Props = { label: string; corner: 'left' | 'right'; icon?: IconName };

/** A label in a top corner of artwork. */
export function OverlayBadge({ label, corner, icon }: Props) {
  return (
    <View
      className={clsx(
        'absolute top-2 flex-row items-center gap-1 rounded-full bg-scrim/70 px-2 py-0.5',
        corner === 'left' ? 'left-2' : 'right-2',
      )}
    >
      {icon && <Icon name={icon} size={11} color="white" />}
      <AppText variant="badge" color="white" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
