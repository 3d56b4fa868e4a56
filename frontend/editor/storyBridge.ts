/** Executes the commands that the app sends to the page. */
import { BridgeExtension } from '@10play/tentap-editor/web';

import {
  acceptContinuation,
  cancelContinuation,
  finishContinuation,
  getPrecedingText,
  streamContinuation,
  startContinuation,
  undoContinuation,
} from './continuationCommands';
import { STORY_BRIDGE_NAME, type PageCommand, type PageTheme } from './protocol';
import { sendPageEvent } from './sendPageEvent';

export function applyTheme(theme: PageTheme): void {
  for (const [name, value] of Object.entries(theme)) {
    document.documentElement.style.setProperty(`--${name}`, String(value));
  }
}

export const StoryBridge = new BridgeExtension<unknown, unknown, PageCommand>({
  forceName: STORY_BRIDGE_NAME,
  onBridgeMessage({ view }, command) {
    switch (command.type) {
      case 'start-continuation':
        startContinuation(view);
        sendPageEvent({ type: 'continuation-started', payload: { precedingText: getPrecedingText(view.state) } });
        break;
      case 'stream-continuation':
        streamContinuation(view, command.payload);
        break;
      case 'finish-continuation':
        finishContinuation(view, command.payload);
        break;
      case 'cancel-continuation':
        cancelContinuation(view);
        break;
      case 'accept-continuation':
        acceptContinuation(view);
        break;
      case 'undo-continuation':
        undoContinuation(view);
        break;
      case 'set-theme':
        applyTheme(command.payload);
        break;
    }
    return false;
  },
});
