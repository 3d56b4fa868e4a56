import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../overlays/useDialogs';

/** Asks before the user leaves a screen that has unsaved changes. Call `allowNavigation` after saving them. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): { allowNavigation: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isNavigationAllowedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowNavigation() {
      isNavigationAllowedRef.current = true;
    },
  };
}
