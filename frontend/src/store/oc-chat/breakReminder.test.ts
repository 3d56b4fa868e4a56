import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { openTestStore } from '@test/openTestStore';

import { breakReminderDismissed, selectIsBreakReminderDue } from './breakReminder';
import { submitDraft } from '../outbox/composerCommands';
import { draftChanged } from '../outbox/composerDrafts';

function sendMessagesAfter(store, delaysInMinutes) {
  for (const delayInMinutes of delaysInMinutes) {
    jest.setSystemTime(Date.now() + delayInMinutes * 60_000);
    store.dispatch(draftChanged({ conversationId: 'oc-1', text: 'Hello' }));
    store.dispatch(submitDraft({ kind: 'oc', conversationId: 'oc-1' }));
  }
}

test.each([
  { name: 'is not due before an hour', delaysInMinutes: [0, 15, 15, 15, 14], isDue: false },
  { name: 'is due after an hour', delaysInMinutes: [0, 15, 15, 15, 15], isDue: true },
  { name: 'is not due after a break', delaysInMinutes: [0, 15, 30, 15], isDue: false },
])('the reminder $name', async ({ delaysInMinutes, isDue }) => {
  const { store } = await openTestStore(createFakeIntegrations());

  sendMessagesAfter(store, delaysInMinutes);

  expect(selectIsBreakReminderDue(store.getState(), Date.now())).toBe(isDue);
});

test('a dismissed reminder returns after the next hour', async () => {
  const { store } = await openTestStore(createFakeIntegrations());
  sendMessagesAfter(store, [0, 15, 15, 15, 15]);
  store.dispatch(breakReminderDismissed());

  sendMessagesAfter(store, [15, 15, 15, 15]);

  expect(selectIsBreakReminderDue(store.getState(), Date.now())).toBe(true);
});
