import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { formatRelativeDate } from '../../domain/calendarDate';
import { useLocalToday } from '../../redux/clock';
import { spacing } from '../../theme/metrics';
import { RequestCard } from '../requests/RequestCard';
import type { RequestActions } from '../requests/useRequestSheets';
import { MessageBubble } from './MessageBubble';
import type { TimelineItem } from './timeline';

function DateSeparator({ date }: { date: string }): ReactElement {
  const localToday = useLocalToday();
  return (
    <Text variant="caption" role="heading" align="center" style={styles.separator}>
      {formatRelativeDate(date, localToday)}
    </Text>
  );
}

interface TimelineRowProps extends TimelineItem {
  isInternal: boolean;
  requestActions: RequestActions;
}

export const TimelineRow = memo(function TimelineRow({
  message,
  separatorDate,
  hasCaption,
  isInternal,
  requestActions,
}: TimelineRowProps): ReactElement {
  return (
    <View style={message.request || hasCaption ? styles.groupEnd : styles.groupedItem}>
      {separatorDate !== undefined && <DateSeparator date={separatorDate} />}
      {message.request ? (
        <RequestCard request={message.request} actions={requestActions} />
      ) : (
        <MessageBubble message={message} isInternal={isInternal} hasCaption={hasCaption} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: spacing.md },
  groupedItem: { paddingBottom: spacing.xs },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
