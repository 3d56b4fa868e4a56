import { EventEmitter } from 'node:events';

import { NETWORK_ERROR } from '@/integrations/apiResult';
import type { RealtimeClient } from '@/integrations/realtimeClient';

/** The app sees a RealtimeClient; the test acts as the server. */
export class FakeRealtimeServer implements RealtimeClient {
  isConnected = false;
  private emitter = new EventEmitter().setMaxListeners(0);
  private clientEvents = [];
  private acknowledgementHandlers = new Map();

  publishEvent(eventName, payload) {
    if (this.isConnected) this.emitter.emit(eventName, payload);
  }

  /** `handler` receives the payload and returns {data} or {error}. */
  stubAcknowledgement(eventName, handler) {
    this.acknowledgementHandlers.set(eventName, handler);
  }

  getClientPayloads(eventName) {
    return this.clientEvents.filter((event) => event.eventName === eventName).map((event) => event.payload);
  }

  refuseHandshake() {
    this.isConnected = false;
    this.emitter.emit('handshakeRefused');
  }

  connect() {
    this.isConnected = true;
    this.emitter.emit('connect');
  }

  disconnect() {
    this.isConnected = false;
  }

  onConnect(handler) {
    return this.onEvent('connect', handler);
  }

  onHandshakeRefused(handler) {
    return this.onEvent('handshakeRefused', handler);
  }

  onEvent(eventName, handler) {
    this.emitter.on(eventName, handler);
    return () => void this.emitter.off(eventName, handler);
  }

  async emitEvent(eventName, payload) {
    if (!this.isConnected) return { error: NETWORK_ERROR };
    this.clientEvents.push({ eventName, payload });
    return this.acknowledgementHandlers.get(eventName)?.(payload) ?? { data: null };
  }
}
