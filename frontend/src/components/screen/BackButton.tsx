import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { IconButton } from '../IconButton';

export type BackButtonProps = { kind?: 'back' | 'close'; variant?: 'plain' | 'overlay' };

export function BackButton({ kind = 'back', variant }: BackButtonProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      accessibilityLabel={t(`common.${kind}`)}
      variant={variant}
      onPress={closeScreen}
    />
  );
}
