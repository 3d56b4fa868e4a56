import { createSlice } from '@reduxjs/toolkit';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { messageQueued } from '../outbox/outbox';

const REMINDER_INTERVAL_MS = hoursToMilliseconds(1);
const MIN_BREAK_MS = minutesToMilliseconds(20);

/** Measures the time spent chatting with any OC. A gap of MIN_BREAK_MS between messages restarts the interval. */
export const breakReminderSlice = createSlice({
  name: 'breakReminder',
  initialState: { intervalStartMs: 0, lastMessageTimeMs: 0, isDue: false },
  reducers: {
    breakReminderDismissed(state) {
      state.isDue = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(messageQueued, (state, { payload: message }) => {
      if (message.kind !== 'oc') return;
      const timeMs = Date.parse(message.createdAt);
      const hasTakenBreak = timeMs - state.lastMessageTimeMs >= MIN_BREAK_MS;
      if (hasTakenBreak || timeMs - state.intervalStartMs >= REMINDER_INTERVAL_MS) {
        state.intervalStartMs = timeMs;
        state.isDue = !hasTakenBreak;
      }
      state.lastMessageTimeMs = timeMs;
    });
  },
  selectors: {
    selectIsBreakReminderDue: (state, currentTimeMs: number) =>
      state.isDue && currentTimeMs - state.lastMessageTimeMs < MIN_BREAK_MS,
  },
});

export const { breakReminderDismissed } = breakReminderSlice.actions;
export const { selectIsBreakReminderDue } = breakReminderSlice.selectors;
