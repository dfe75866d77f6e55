import { getLocaleSettings } from './locale';

const BYTES_PER_KILOBYTE = 1000;
const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

let cachedFormatter: Intl.NumberFormat | undefined;

export function formatNumber(value: number): string {
  cachedFormatter ??= new Intl.NumberFormat(getLocaleSettings().languageTag, {
    maximumFractionDigits: 1,
  });
  return cachedFormatter.format(value);
}

/** Uses the English plural rule: the app's text is English, and Hermes has no PluralRules. */
export function formatCount(count: number, singularNoun: string, pluralNoun: string): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / BYTES_PER_KILOBYTE;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${formatNumber(value < 10 ? value : Math.round(value))} ${BYTE_UNITS[unitIndex]}`;
}
