import { createURL } from 'expo-linking';

export function buildInviteUrl(code: string): string {
  return createURL(`invite/${code}`);
}

/** Returns the code in `text`, which is a typed code, an invite URL or a message that contains one. */
export function parseInviteCode(text: string): string {
  const code = /\/invite\/(\w+)/.exec(text)?.[1] ?? text;
  return code.normalize('NFKC').replace(/[^0-9a-z]/gi, '');
}

/** ABCD 2345 */
export function formatInviteCode(code: string): string {
  const groupLength = code.length / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
