import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errorWording';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Refresh } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatTimestamp } from '../../domain/calendarDate';
import { formatCount } from '../../domain/plural';
import { discardWrite, retryWrite } from '../../offline/queueThunks';
import type { QueueEntry } from '../../offline/writeQueueSlice';
import { findDependents, getDefinition } from '../../offline/writeRegistry';
import { useLocalToday } from '../../redux/clock';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';

interface RefusedWriteCardProps {
  entry: QueueEntry;
  /** On the item's own screen the card leaves out the item's name, and says "Not saved". */
  isBesideItem?: boolean;
}

function describeLoss(title: string, dependentCount: number): string {
  if (dependentCount === 0) return `“${title}” will be lost.`;
  return `“${title}” will be lost, with ${formatCount(dependentCount, 'later change')} to it.`;
}

export function RefusedWriteCard({
  entry,
  isBesideItem = false,
}: RefusedWriteCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const localToday = useLocalToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const dependentCount = useAppSelector(
    (state) => findDependents(entry, state.writeQueue.entries).length,
  );
  const definition = getDefinition(entry);
  const title = definition.describe(entry.payload);
  const subject = isBesideItem ? undefined : definition.describeSubject?.(entry.payload);
  const text = definition.getText?.(entry.payload);

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="rowTitle">{title}</Text>
        {subject ? <Text variant="secondary">{subject}</Text> : null}
        <Text variant="caption">{formatTimestamp(entry.createdAt, localToday)}</Text>
      </View>
      {text ? <Text selectable>{text}</Text> : null}
      <Notice
        tone="danger"
        title={isBesideItem ? 'Not saved' : undefined}
        message={describeError(entry.error)}
      />
      <ButtonRow>
        <Button
          label="Discard"
          variant="secondary"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Retry"
          icon={Refresh}
          size="small"
          onPress={() => dispatch(retryWrite(entry))}
        />
      </ButtonRow>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Discard this change?"
        message={describeLoss(title, dependentCount)}
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        onConfirm={() => dispatch(discardWrite(entry))}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs / 2 } });
