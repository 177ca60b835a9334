// Hermes builds a native formatter for each call of `toLocaleString`.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** `1 job`, `1,250 jobs` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
