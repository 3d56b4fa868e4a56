import { buildGenJob } from '@test/factories/genJobs';
import { buildOcMessage } from '@test/factories/ocMessages';

import { buildChatTimeline } from './chatTimeline';

const EXCHANGE = [buildOcMessage(1, { sender: 'user' }), buildOcMessage(3)];
const TIME_WITHIN_EXCHANGE = buildOcMessage(2).createdAt;

function listRowTypes(sources) {
  return buildChatTimeline({ messages: EXCHANGE, outboxMessages: [], genJobs: [], ...sources }).map(({ type }) => type);
}

test('orders a job among the messages by its time', () => {
  const genJobs = [buildGenJob({ createdAt: TIME_WITHIN_EXCHANGE })];

  expect(listRowTypes({ genJobs })).toEqual(['userMessage', 'genJob', 'reply']);
});

test('orders a refused message among the messages by its time', () => {
  const outboxMessages = [{ status: 'refused', createdAt: TIME_WITHIN_EXCHANGE }];

  expect(listRowTypes({ outboxMessages })).toEqual(['userMessage', 'outboxMessage', 'reply']);
});

test("puts a pending message last even if the device's clock is behind", () => {
  const outboxMessages = [{ status: 'pending', createdAt: TIME_WITHIN_EXCHANGE }];

  expect(listRowTypes({ outboxMessages })).toEqual(['userMessage', 'reply', 'outboxMessage']);
});

test('follows a greeting with starter prompts', () => {
  expect(listRowTypes({ messages: [buildOcMessage()] })).toEqual(['reply', 'starters']);
});
