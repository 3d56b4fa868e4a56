import { getDeviceLanguage, i18n } from '@/i18n';
import { onAppForeground } from '@/utils/subscriptions';

import { preferencesChanged, selectPreferences } from './preferences';
import type { StoreEffect } from './types';

export const applyLanguagePreference: StoreEffect = ({ getState, startListening }) => {
  function applyLanguage(): void {
    const preference = selectPreferences(getState()).language;
    const language = preference === 'system' ? getDeviceLanguage() : preference;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  startListening({ actionCreator: preferencesChanged, effect: applyLanguage });
  return [onAppForeground(applyLanguage)];
};
