import type { NetworkMonitor } from '@/integrations/networkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  onConnectivityChange(handler) {
    const reportConnectivity = () => handler(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportConnectivity, { signal: controller.signal });
    window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
    reportConnectivity();
    return () => controller.abort();
  },
};
