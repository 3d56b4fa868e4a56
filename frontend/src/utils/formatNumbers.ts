import { getLanguage, type Language } from '@/i18n';

// Hermes lacks Intl.NumberFormat's compact notation on iOS.
const COMPACT_UNITS: Record<Language, { divisor: number; suffix: string }[]> = {
  en: [
    { divisor: 1e6, suffix: 'M' },
    { divisor: 1e3, suffix: 'K' },
  ],
  ja: [
    { divisor: 1e8, suffix: '億' },
    { divisor: 1e4, suffix: '万' },
  ],
};

export function formatNumber(value: number): string {
  return value.toLocaleString(getLanguage());
}

/** Formats 12,480 as 12.4K or 1.2万, rounding down. */
export function formatCompactNumber(value: number): string {
  const unit = COMPACT_UNITS[getLanguage()].find(({ divisor }) => value >= divisor);
  return unit ? `${Math.floor((value * 10) / unit.divisor) / 10}${unit.suffix}` : String(value);
}
