import { useState, type ReactElement } from 'react';

import { SectionHeader } from '../../components/SectionHeader';
import type { Engagement } from '../../services/engagements';
import { EngagementCard } from './EngagementCard';

const COLLAPSED_COUNT = 2;

/** Shows the latest of `engagements`, which are ordered by due date, and the rest on request. */
export function FinishedEngagements({
  engagements,
}: {
  engagements: Engagement[];
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (engagements.length === 0) return null;
  const shown = (isExpanded ? [...engagements] : engagements.slice(-COLLAPSED_COUNT)).reverse();
  const seeAll = { label: `See all ${engagements.length}`, onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title="Finished in the past year"
        action={shown.length < engagements.length ? seeAll : undefined}
      />
      {shown.map((engagement) => (
        <EngagementCard key={engagement.id} engagement={engagement} />
      ))}
    </>
  );
}
