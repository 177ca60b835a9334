// Hermes builds a native formatter for each call of `toLocaleString`.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** `1,250` */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}
