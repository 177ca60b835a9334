import { formatDuration } from '../../domain/duration';
import { formatCount } from '../../domain/plural';
import type { Template } from '../../services/templates';

/** `6 steps · 1 review · 8h budget` */
export function describeTemplate({ steps, budgetMinutes }: Template): string {
  const reviewCount = steps.filter((step) => step.needsReview).length;
  return [
    formatCount(steps.length, 'step'),
    reviewCount > 0 && formatCount(reviewCount, 'review'),
    budgetMinutes !== null && `${formatDuration(budgetMinutes)} budget`,
  ]
    .filter(Boolean)
    .join(' · ');
}
