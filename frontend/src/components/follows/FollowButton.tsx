import { useTranslation } from 'react-i18next';

import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

import { Button, type ButtonProps } from '../Button';
import { useToggleRequest } from '../useToggleRequest';

const ICON_MIN_WIDTH = 375;

export type FollowButtonLayoutProps = Pick<ButtonProps, 'size' | 'className'>;

type Props = FollowButtonLayoutProps & {
  name: string;
  isFollowed: boolean;
  onChange: (isFollowed: boolean) => Promise<unknown>;
};

export function FollowButton({ name, isFollowed, onChange, size = 'small', className }: Props) {
  const { t } = useTranslation();
  const toggleFollow = useToggleRequest(() => onChange(!isFollowed), name);
  const isCompact = useIsCompactWidth(ICON_MIN_WIDTH);
  const icon = isFollowed ? 'checkmark' : 'add';
  const hasIcon = size === 'large' || (isFollowed && !isCompact);

  return (
    <Button
      label={t(isFollowed ? 'profiles.following' : 'profiles.follow')}
      accessibilityLabel={t(isFollowed ? 'profiles.followingName' : 'profiles.followName', { name })}
      icon={hasIcon ? icon : undefined}
      variant={isFollowed ? 'secondary' : 'primary'}
      size={size}
      className={className}
      onPress={toggleFollow}
    />
  );
}
