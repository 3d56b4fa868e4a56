import { buildListItems } from './messageListItems';

function listItemTypes(timestamps, hasOlderRows) {
  const rows = timestamps.map((createdAt) => ({ id: createdAt, createdAt }));
  return buildListItems(rows, hasOlderRows).map(({ type }) => type);
}

test('starts a conversation with its header and a separator', () => {
  expect(listItemTypes(['2026-01-01T10:00'], false)).toEqual(['header', 'separator', 'row']);
});

test('separates messages on different days', () => {
  expect(listItemTypes(['2026-01-01T23:59', '2026-01-02T00:01'], true)).toEqual(['row', 'separator', 'row']);
});

test('separates messages that are an hour apart', () => {
  expect(listItemTypes(['2026-01-01T10:00', '2026-01-01T11:00'], true)).toEqual(['row', 'separator', 'row']);
});

test('does not separate messages within an hour', () => {
  expect(listItemTypes(['2026-01-01T10:00', '2026-01-01T10:59'], true)).toEqual(['row', 'row']);
});
