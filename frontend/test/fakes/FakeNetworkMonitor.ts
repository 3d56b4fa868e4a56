import type { NetworkMonitor } from '@/integrations/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private handlers = new Set<(isConnected: boolean) => void>();

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.handlers.forEach((handler) => handler(isConnected));
  }

  onConnectivityChange(handler) {
    this.handlers.add(handler);
    handler(this.isConnected);
    return () => void this.handlers.delete(handler);
  }
}
