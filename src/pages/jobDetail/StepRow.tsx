import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Step } from '../../api/types';
import { Badge } from '../../components/Badge';
import { CHECK_MARK_SIZE, CheckMark } from '../../components/CheckMark';
import { Lock } from '../../components/icons';
import { PendingMark } from '../../components/PendingMark';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatDate, formatTimestamp, getLocalDate } from '../../domain/calendarDate';
import { useLocalToday } from '../../redux/clock';
import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { useActor } from './useActor';
import { useNames } from './useNames';
import { useVisibleWriteState } from './useVisibleWriteState';

interface StepRowProps {
  step: Step;
  reviewerUid: string | null;
  isCurrent: boolean;
  isJobCancelled: boolean;
  onPress(step: Step): void;
}

const ROUND_NAMES = ['Second round', 'Third round', 'Fourth round'];

/** `Today, 9:12 AM` on the same day, otherwise `Mar 8`. */
function formatStepTime(instant: string, today: string): string {
  const date = getLocalDate(instant);
  return date === today ? formatTimestamp(instant, today) : formatDate(date, today);
}

/** Compares `step` by value, because every response holds a new object for each step. */
function arePropsEqual(previous: StepRowProps, next: StepRowProps): boolean {
  return (
    shallowEqual(previous.step, next.step) &&
    shallowEqual(previous, { ...next, step: previous.step })
  );
}

export const StepRow = memo(function StepRow({
  step,
  reviewerUid,
  isCurrent,
  isJobCancelled,
  onPress,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const actor = useActor();
  const { getShortName } = useNames();
  const localToday = useLocalToday();
  const writeState = useVisibleWriteState(step.id);
  const hasLargeText = useHasLargeText();
  const isDone = step.doneAt !== null;
  const isLocked = step.needsReview && actor.uid !== reviewerUid;
  const currentTone = step.needsReview ? 'info' : 'accent';

  function getCaption(): string {
    if (step.doneAt) {
      return `${getShortName(step.doneBy)} · ${formatStepTime(step.doneAt, localToday)}`;
    }
    const count = step.changeRequestCount;
    const round = count > 0 && (ROUND_NAMES[count - 1] ?? `Round ${count + 1}`);
    const lock = isLocked && `Only ${getShortName(reviewerUid)} can approve`;
    const position = isCurrent && (step.needsReview ? 'Ready for your review' : 'Up next');
    return [lock, round].filter(Boolean).join(' · ') || position || '';
  }
  const caption = getCaption();
  const badge = {
    pending: <PendingMark />,
    notSaved: <Badge label="Not saved" tone="danger" />,
    saved: step.needsReview && (
      <Badge label={isDone ? 'Approved' : 'Review'} tone={isDone ? 'success' : 'info'} />
    ),
  }[writeState];

  return (
    <View>
      <ScalePressable
        role="checkbox"
        label={step.title}
        accessibilityHint={caption}
        aria-checked={isDone}
        disabled={isLocked || isJobCancelled}
        onPress={() => onPress(step)}
        style={styles.row}
      >
        {isLocked && !isDone ? (
          <View style={styles.lock}>
            <Lock size={14} color={colors.textSecondary} />
          </View>
        ) : (
          <CheckMark checked={isDone} tone={isCurrent ? currentTone : undefined} />
        )}
        <View style={styles.texts}>
          <Text
            variant={isCurrent ? 'rowTitle' : 'bodyMedium'}
            color={isDone ? 'textSecondary' : 'text'}
          >
            {step.title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {hasLargeText && <View style={styles.badgeLine}>{badge}</View>}
        </View>
        {!hasLargeText && badge}
      </ScalePressable>
      {!isDone && step.changeRequestNote && step.changeRequestedAt ? (
        <View accessible style={styles.note}>
          <Text variant="caption">
            {getShortName(step.changeRequestedBy)} asked for changes ·{' '}
            {formatStepTime(step.changeRequestedAt, localToday)}
          </Text>
          <Text variant="bodyMedium" selectable>
            {step.changeRequestNote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}, arePropsEqual);

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  lock: {
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  texts: { flex: 1 },
  badgeLine: { flexDirection: 'row' },
  note: {
    gap: 2,
    marginLeft: CHECK_MARK_SIZE + spacing.md,
    marginBottom: spacing.card,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.input,
  },
}));
