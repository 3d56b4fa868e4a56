import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Continuation } from '../useContinuation';

// The window width, at a font scale of 1, below which the three buttons fit in one row only without icons.
const MIN_WIDTH_FOR_ICONS = 375;

type Props = { continuation: Continuation; isDisabled: boolean };

export function ContinuationActions({ continuation, isDisabled }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <ActionButton
        label={t('fanfic.continuation.undo')}
        icon="arrow-undo"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={continuation.undoAttempt}
      />
      <ActionButton
        label={t('fanfic.continuation.regenerate')}
        icon="refresh"
        variant="secondary"
        isDisabled={isDisabled || !isOnline}
        onPress={continuation.requestAttempt}
      />
      <ActionButton
        label={t('fanfic.continuation.accept')}
        icon="checkmark"
        isDisabled={isDisabled}
        onPress={continuation.acceptAttempt}
      />
    </View>
  );
}

function ActionButton({ icon, ...buttonProps }: ButtonProps) {
  const isCompact = useIsCompactWidth(MIN_WIDTH_FOR_ICONS);

  return <Button size="small" icon={isCompact ? undefined : icon} className="grow !px-2" {...buttonProps} />;
}
