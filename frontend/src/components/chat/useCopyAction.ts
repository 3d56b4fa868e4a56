import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import type { MenuRowProps } from '../MenuRow';
import { useToast } from '../overlays/useToast';

/** Returns the menu action that copies `text`. */
export function useCopyAction(text: string): MenuRowProps {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();

  return {
    label: t('chat.message.copy'),
    icon: 'copy-outline',
    onPress: () => setStringAsync(text).then(() => showToast(t('chat.message.copied')), showErrorToast),
  };
}
