import { BridgeExtension } from '@10play/tentap-editor';

import type { Unsubscribe } from '@/utils/subscriptions';
import { STORY_BRIDGE_NAME, type PageCommand, type PageEvent } from '@editor/protocol';

type EventOfType<Type> = Extract<PageEvent, { type: Type }>;

/** The app's end of the message protocol with the editor page. */
export type PageChannel = {
  bridge: BridgeExtension;
  sendCommand(command: PageCommand): void;
  onEvent(handler: (event: PageEvent) => void): Unsubscribe;
  waitForEvent<Type extends PageEvent['type']>(type: Type): Promise<EventOfType<Type>>;
};

export function createPageChannel(): PageChannel {
  const handlers = new Set<(event: PageEvent) => void>();
  let sendBridgeMessage: ((command: PageCommand) => void) | undefined;

  const channel: PageChannel = {
    // tentap has one type parameter for the messages of both directions.
    bridge: new BridgeExtension<unknown, void, PageCommand | PageEvent>({
      forceName: STORY_BRIDGE_NAME,
      extendEditorInstance(sendMessage, webviewRef) {
        // A request can end after the page has unmounted.
        sendBridgeMessage = (command) => webviewRef?.current && sendMessage(command);
      },
      onEditorMessage(message) {
        handlers.forEach((handler) => handler(message as PageEvent));
        return false;
      },
    }),
    sendCommand: (command) => sendBridgeMessage?.(command),
    onEvent(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    waitForEvent: (type) =>
      new Promise((resolve) => {
        const unsubscribe = channel.onEvent((event) => {
          if (event.type !== type) return;
          unsubscribe();
          resolve(event as EventOfType<typeof type>);
        });
      }),
  };
  return channel;
}
