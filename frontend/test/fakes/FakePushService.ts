import { EventEmitter } from 'node:events';

import type { PushMessage, PushPermission, PushService } from '@/integrations/pushService';

/** A prompt sets an undetermined `permission` to `promptResult`. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  promptResult: PushPermission = 'granted';
  promptCount = 0;
  registeredToken: string | null = null;
  displayedMessages: PushMessage[] = [];
  private emitter = new EventEmitter();

  deliverPush(notification) {
    this.emitter.emit('receive', notification);
  }

  openPush(message: PushMessage) {
    this.emitter.emit('open', message.target);
  }

  register(token: string) {
    this.registeredToken = token;
    return () => void (this.registeredToken = null);
  }

  onReceive(handler) {
    return this.subscribe('receive', handler);
  }

  onOpen(handler) {
    return this.subscribe('open', handler);
  }

  async displayPush(message: PushMessage) {
    this.displayedMessages.push(message);
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  private subscribe(eventName, handler) {
    this.emitter.on(eventName, handler);
    return () => void this.emitter.off(eventName, handler);
  }
}
