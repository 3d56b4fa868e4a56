import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { BRAND_GLOW, type ColorToken } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { backgroundClass: 'bg-brand-fill', color: 'white' },
  secondary: { backgroundClass: 'bg-control-background', color: 'foreground' },
  danger: { backgroundClass: 'bg-danger/15', color: 'danger' },
  text: { backgroundClass: 'bg-transparent', color: 'brand' },
} satisfies Record<string, { backgroundClass: string; color: ColorToken }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** For layout only, such as flex-1. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { backgroundClass, color } = VARIANTS[variant];
  const isLarge = size === 'large';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-1.5 active:opacity-70',
        isLarge ? 'min-h-[50px]' : 'min-h-11',
        isDisabled && 'opacity-50',
        backgroundClass,
        className,
      )}
      style={variant === 'primary' && isLarge && !isDisabled ? { boxShadow: BRAND_GLOW } : undefined}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isLarge ? 'body' : 'label'} font="semibold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
