import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  plain: { backgroundClass: 'bg-background/0', defaultColor: 'foreground' },
  filled: { backgroundClass: 'bg-control-background', defaultColor: 'foreground' },
  primary: { backgroundClass: 'bg-brand-fill', defaultColor: 'white' },
  overlay: { backgroundClass: 'bg-scrim/55', defaultColor: 'white' },
} satisfies Record<string, { backgroundClass: string; defaultColor: ColorToken }>;

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Use overlay on top of artwork. */
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  /** A screen reader reads only `accessibilityLabel`, so include the count in it. */
  badgeCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].defaultColor,
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].backgroundClass,
        isDisabled && 'opacity-40',
      )}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
