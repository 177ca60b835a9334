import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Job } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { useCardStyles } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { IconTile } from '../../components/IconTile';
import { JOB_STATUS_APPEARANCE, JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';
import { JobStatusBadge } from '../../components/JobStatusBadge';
import { PendingMark } from '../../components/PendingMark';
import { ScalePressable } from '../../components/ScalePressable';
import { StepBar } from '../../components/StepBar';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { formatDate, formatRelativeDate } from '../../domain/calendarDate';
import { getCurrentStep, isJobOverdue } from '../../domain/jobDates';
import { useWriteState } from '../../offline/queueHooks';
import { useToday } from '../../redux/clock';
import { sizes, spacing } from '../../theme/metrics';
import { getJobHeadings } from './jobHeadings';

interface JobRowProps {
  job: Job;
  assigneeName: string;
  onPress(jobId: string): void;
  onLongPress?(jobId: string): void;
  /** Defined only in selection mode, in which the row is a checkbox. */
  isSelected?: boolean;
}

/** At the default text size. */
const MIN_STEP_WIDTH = 110;

const WRITE_STATE_LABELS = { saved: undefined, pending: 'Pending', notSaved: 'Not saved' };

export const JobRow = memo(function JobRow({
  job,
  assigneeName,
  onPress,
  onLongPress,
  isSelected,
}: JobRowProps): ReactElement {
  const cardStyles = useCardStyles();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const today = useToday();
  const writeState = useWriteState(job.id);

  const { heading, subheading } = getJobHeadings(job);
  const { label: statusLabel, tone } = JOB_STATUS_APPEARANCE[job.status];
  const stepTitle = getCurrentStep(job)?.title ?? 'All steps done';
  const isOverdue = isJobOverdue(job, today);
  const dueDate = (isOverdue ? formatDate : formatRelativeDate)(job.dueDate, today);
  const label = [
    heading,
    subheading,
    statusLabel,
    stepTitle,
    assigneeName,
    `due ${dueDate}`,
    isOverdue && 'overdue',
    WRITE_STATE_LABELS[writeState],
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ScalePressable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(job.id)}
      onLongPress={onLongPress && (() => onLongPress(job.id))}
      style={cardStyles.card}
    >
      <View style={styles.header}>
        <View style={styles.leading}>
          {isSelected === undefined ? (
            <IconTile icon={JOB_TYPE_APPEARANCE[job.jobType].icon} tone={tone} />
          ) : (
            <CheckMark checked={isSelected} shape="square" />
          )}
        </View>
        <View style={styles.fill}>
          <View style={styles.headingLine}>
            <Text variant="rowTitle" numberOfLines={2} style={styles.fill}>
              {heading}
            </Text>
            {!isCompact && <JobStatusBadge status={job.status} />}
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {subheading}
          </Text>
        </View>
      </View>
      <StepBar
        doneCount={job.steps.filter((step) => step.doneAt !== null).length}
        stepCount={job.steps.length}
        tone={tone}
      />
      <View style={styles.footer}>
        <View style={[styles.step, { flexBasis: isCompact ? '100%' : MIN_STEP_WIDTH * fontScale }]}>
          <Avatar name={assigneeName} size="small" tone="neutral" />
          <Text
            variant="secondary"
            color="text"
            numberOfLines={isCompact ? 2 : 1}
            style={styles.fill}
          >
            {stepTitle}
          </Text>
        </View>
        {isCompact && <JobStatusBadge status={job.status} />}
        {writeState === 'pending' && <PendingMark />}
        {writeState === 'notSaved' && <Badge label="Not saved" tone="danger" />}
        <Text variant="secondary">{dueDate}</Text>
        {isOverdue && <Badge label="Overdue" tone="danger" />}
      </View>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leading: { width: sizes.tile, alignItems: 'center' },
  fill: { flex: 1 },
  headingLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: -2,
  },
  step: {
    flexGrow: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
