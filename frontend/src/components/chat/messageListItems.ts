import { differenceInHours, isSameDay } from 'date-fns';

/** A row without `createdAt`, such as a divider, is no message: it has no time separator and is never unread. */
export type MessageListRow = { id: string; createdAt?: string };

export type MessageListItem<Row> =
  | { type: 'header'; id: string }
  | { type: 'separator'; id: string; timestamp: string }
  | { type: 'row'; id: string; row: Row };

function needsSeparator(timestamp: string, previousTimestamp: string): boolean {
  return !isSameDay(timestamp, previousTimestamp) || differenceInHours(timestamp, previousTimestamp) >= 1;
}

/**
 * Adds a separator at each new day and after each gap of an hour. While `hasOlderRows`, nothing precedes the
 * first row: FlashList anchors the scroll position to the first visible item, which must survive the next page.
 */
export function buildListItems<Row extends MessageListRow>(rows: Row[], hasOlderRows: boolean): MessageListItem<Row>[] {
  const items: MessageListItem<Row>[] = hasOlderRows ? [] : [{ type: 'header', id: 'header' }];
  let previousTimestamp: string | undefined;
  for (const row of rows) {
    const timestamp = row.createdAt;
    if (timestamp && (previousTimestamp ? needsSeparator(timestamp, previousTimestamp) : !hasOlderRows)) {
      items.push({ type: 'separator', id: `separator:${row.id}`, timestamp });
    }
    items.push({ type: 'row', id: row.id, row });
    previousTimestamp = timestamp ?? previousTimestamp;
  }
  return items;
}
