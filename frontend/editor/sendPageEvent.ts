import type { PageEvent } from './protocol';

export function sendPageEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}
