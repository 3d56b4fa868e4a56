import { useTranslation } from 'react-i18next';

import type { ColorToken } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { IconButton } from '../IconButton';

export type BackButtonProps = { kind?: 'back' | 'close'; variant?: 'plain' | 'overlay'; color?: ColorToken };

export function BackButton({ kind = 'back', variant, color }: BackButtonProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      accessibilityLabel={t(`common.${kind}`)}
      variant={variant}
      color={color}
      onPress={closeScreen}
    />
  );
}
