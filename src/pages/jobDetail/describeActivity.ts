/** Turns a job's activity entries into sentences. */

import type { Schemas } from '../../api/types';
import {
  Add,
  Calendar,
  Clock,
  Edit2,
  type Icon,
  RotateLeft,
  ShieldTick,
  TaskSquare,
  TickCircle,
  User,
} from '../../components/icons';
import { JOB_STATUS_APPEARANCE, JOB_TYPE_OPTIONS } from '../../components/jobAppearance';
import { formatDate } from '../../domain/calendarDate';
import { formatDuration } from '../../domain/duration';
import { JOB_FIELD_NAMES } from '../../domain/jobFieldNames';
import type { Tone } from '../../theme/theme';

type Activity = Schemas['ActivityRead'];

export interface ActivityDescription {
  sentence: string;
  /** A member's own words. */
  quote?: string;
  icon: Icon;
  tone: Tone;
}

export interface ActivityContext {
  today: string;
  getFullName(uid: string): string;
}

export function describeActivity(
  { details, actorName, actorUid }: Activity,
  context: ActivityContext,
): ActivityDescription {
  const actor = actorName ?? 'Tickbook';
  const describe = (
    predicate: string,
    icon: Icon,
    tone: Tone = 'neutral',
  ): ActivityDescription => ({
    sentence: `${actor} ${predicate}`,
    icon,
    tone,
  });

  switch (details.type) {
    case 'created':
      return describe(
        `created the job${details.bySchedule ? ' from its schedule' : ''}`,
        Add,
        'accent',
      );
    case 'stepCompleted':
      return details.needsReview
        ? describe(`approved “${details.stepTitle}”`, ShieldTick, 'success')
        : describe(`ticked “${details.stepTitle}”`, TickCircle, 'success');
    case 'stepReopened': {
      const verb = details.needsReview ? 'cleared the sign-off on' : 'reopened';
      return describe(`${verb} “${details.stepTitle}”`, RotateLeft);
    }
    case 'stepAdded':
    case 'stepRemoved':
    case 'stepMoved':
    case 'stepRenamed':
    case 'stepReviewChanged':
      return describe(describeStepEdit(details), TaskSquare);
    case 'changesRequested': {
      const predicate = `asked for changes in round ${details.roundNumber}`;
      return { ...describe(predicate, Edit2, 'info'), quote: details.note };
    }
    case 'statusChanged': {
      const { label, icon, tone } = JOB_STATUS_APPEARANCE[details.current];
      // The actor can be the client, whose answer resumed the job.
      const isResumed =
        details.previous === 'awaitingClient' &&
        ['inProgress', 'inReview'].includes(details.current);
      const predicate = isResumed ? 'ended the wait, which moved the job' : 'moved the job';
      return describe(`${predicate} to ${label}`, icon, tone);
    }
    case 'dueDateChanged':
    case 'extensionFiled':
    case 'extensionRemoved':
      return describe(describeDueDateChange(details, context), Calendar);
    case 'assigneeChanged':
    case 'reviewerChanged': {
      const role = details.type === 'assigneeChanged' ? 'assignee' : 'reviewer';
      const [previous, current] = [details.previous, details.current].map(
        (uid) => uid && context.getFullName(uid),
      );
      return describe(describeChange(role, previous, current), User);
    }
    case 'fieldChanged': {
      const [previous, current] = [details.previous, details.current].map((value) =>
        value === null ? null : formatFieldValue(details.field, value),
      );
      return describe(describeChange(JOB_FIELD_NAMES[details.field], previous, current), Edit2);
    }
    case 'timeLogged':
    case 'timeEdited':
    case 'timeDeleted':
      return describe(describeTimeChange(details, actorUid, context), Clock, 'accent');
  }
}

function describeChange(name: string, previous?: string | null, current?: string | null): string {
  if (!current) return `removed the ${name} (was ${previous})`;
  return previous
    ? `changed the ${name} from ${previous} to ${current}`
    : `set the ${name} to ${current}`;
}

function formatFieldValue(
  field: Schemas['FieldActivity']['field'],
  value: string | number,
): string {
  switch (field) {
    case 'title':
      return `“${value}”`;
    case 'jobType':
      return JOB_TYPE_OPTIONS.find((option) => option.value === value)?.label ?? String(value);
    case 'quarter':
      return `Q${value}`;
    case 'budgetMinutes':
      return formatDuration(Number(value));
    default:
      return String(value);
  }
}

function describeStepEdit(details: Schemas['StepActivity']): string {
  const title = `“${details.stepTitle}”`;
  const step = `the ${details.needsReview ? 'review step' : 'step'} ${title}`;
  switch (details.type) {
    case 'stepAdded':
      return `added ${step}`;
    case 'stepRemoved':
      return `removed ${step}`;
    case 'stepMoved':
      return `moved ${step}`;
    case 'stepRenamed':
      return `renamed “${details.previousTitle}” to ${title}`;
    default:
      return `made ${title} ${details.needsReview ? 'a review step' : 'an ordinary step'}`;
  }
}

function describeDueDateChange(
  details: Schemas['DueDateActivity'],
  { today }: ActivityContext,
): string {
  const dates = `from ${formatDate(details.previous, today)} to ${formatDate(details.current, today)}`;
  return {
    dueDateChanged: `moved the due date ${dates}`,
    extensionFiled: `filed an extension ${dates}`,
    extensionRemoved:
      details.previous === details.current
        ? 'removed the extension'
        : `removed the extension, moving the due date ${dates}`,
  }[details.type];
}

function describeTimeChange(
  details: Schemas['TimeActivity'],
  actorUid: string | null,
  { today, getFullName }: ActivityContext,
): string {
  const formatEntry = (minutes: number, date: string): string =>
    `${formatDuration(minutes)} on ${formatDate(date, today)}`;
  const current = formatEntry(details.minutes, details.date);
  if (details.type === 'timeLogged') return `logged ${current}`;
  const entry =
    details.uid === actorUid ? 'a time entry' : `${getFullName(details.uid)}’s time entry`;
  if (details.type === 'timeDeleted') return `deleted ${entry} of ${current}`;
  const previous = formatEntry(
    details.previousMinutes ?? details.minutes,
    details.previousDate ?? details.date,
  );
  return previous === current
    ? `edited the note on ${entry} of ${current}`
    : `changed ${entry} from ${previous} to ${current}`;
}
