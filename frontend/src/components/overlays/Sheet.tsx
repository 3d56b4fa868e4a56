import { useEffect, useState } from 'react';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

import { AppModal } from './AppModal';
import { SheetSurface, type SheetSurfaceProps } from './SheetSurface';

type Props = SheetSurfaceProps & {
  /** Called after the closing animation. */
  onDismissed?: () => void;
};

/** A SheetSurface in its own modal window. Android's back button calls `onClose`. */
export function Sheet({ onDismissed, ...surfaceProps }: Props) {
  const { isOpen, onClose } = surfaceProps;

  // The modal stays visible until the closing animation ends.
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (isOpen) return;
    const timeoutId = setTimeout(() => setIsVisible(false), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen]);

  return (
    <AppModal isVisible={isVisible} onRequestClose={onClose} onDismissed={onDismissed}>
      <SheetSurface {...surfaceProps} />
    </AppModal>
  );
}
