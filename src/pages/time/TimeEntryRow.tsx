import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeEntry } from '../../api/types';
import { PendingMark } from '../../components/PendingMark';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatDuration } from '../../domain/duration';
import { useWriteState } from '../../offline/queueHooks';

interface TimeEntryRowProps {
  entry: TimeEntry;
  title: string;
  subtitle: string;
  leading?: ReactNode;
  onPress?(): void;
}

export function TimeEntryRow({ entry, ...rowProps }: TimeEntryRowProps): ReactElement {
  const duration = formatDuration(entry.minutes);
  const isPending = useWriteState(entry.id) === 'pending';
  const hasLargeText = useHasLargeText();
  return (
    <Row
      {...rowProps}
      label={`${rowProps.title}, ${rowProps.subtitle}, ${duration}`}
      value={hasLargeText ? duration : undefined}
      trailing={
        <View style={styles.trailing}>
          {!hasLargeText && (
            <Text variant="rowTitle" tabular>
              {duration}
            </Text>
          )}
          {isPending && <PendingMark />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end' } });
