import { getCalendars } from 'expo-localization';

import { getLanguage } from '@/i18n';

export type Helpline = { region: 'japan' | 'northAmerica'; phoneNumber: string; acceptsSms: boolean };

const JAPAN_HELPLINE: Helpline = { region: 'japan', phoneNumber: '0120-279-338', acceptsSms: false };
const NORTH_AMERICA_HELPLINE: Helpline = { region: 'northAmerica', phoneNumber: '988', acceptsSms: true };

/** A number works only in its own region, which the time zone identifies more reliably than the language. */
export function listHelplines(): Helpline[] {
  if (getCalendars()[0].timeZone === 'Asia/Tokyo') return [JAPAN_HELPLINE];
  return getLanguage() === 'ja' ? [JAPAN_HELPLINE, NORTH_AMERICA_HELPLINE] : [NORTH_AMERICA_HELPLINE];
}
