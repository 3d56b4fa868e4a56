import { useIntegrations } from './useIntegrations';

const HAS_PROMPTED_KEY = 'hasPromptedForPushPermission';

/** Call the returned function when the user starts something that will notify them. It prompts once per device. */
export function useRequestPushPermission(): () => Promise<void> {
  const { keyValueStorage, pushService } = useIntegrations();

  return async () => {
    if (await keyValueStorage.getItem(HAS_PROMPTED_KEY)) return;
    await keyValueStorage.setItem(HAS_PROMPTED_KEY, 'true');
    await pushService.requestPermission();
  };
}
