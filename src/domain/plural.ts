import { formatNumber } from './number';

/** `1 job`, `1,250 jobs` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
