import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { CloseCircle, MessageQuestion, TickCircle } from '../../components/icons';
import { formatDate } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import type { ClientRequest } from '../../services/requests';

export function RequestBadge({ request }: { request: ClientRequest }): ReactElement {
  const today = useToday();
  const { state, dueDate } = request;
  if (state === 'answered') return <Badge label="Answered" tone="success" icon={TickCircle} />;
  if (state === 'withdrawn') return <Badge label="Withdrawn" icon={CloseCircle} />;
  if (dueDate === null) return <Badge label="Open" tone="waiting" icon={MessageQuestion} />;
  const dueText = dueDate === today ? 'today' : formatDate(dueDate, today);
  return dueDate < today ? (
    <Badge label={`Open · was due ${dueText}`} tone="danger" icon={MessageQuestion} />
  ) : (
    <Badge label={`Open · due ${dueText}`} tone="waiting" icon={MessageQuestion} />
  );
}
