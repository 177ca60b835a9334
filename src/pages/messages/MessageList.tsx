import { useMemo, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Refresh } from '../../components/icons';
import { Text } from '../../components/Text';
import { useScreenMargin } from '../../components/useContentInsets';
import { formatRelativeDate, toCalendarDate } from '../../domain/calendarDate';
import type { ThreadMessages } from '../../offline/messages/messageHooks';
import { useServerClock } from '../../redux/clock';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { RequestCard } from '../requests/RequestCard';
import type { RequestActions } from '../requests/useRequestSheets';
import { MessageBubble } from './MessageBubble';
import { buildTimeline, type TimelineItem } from './timeline';

// A new message scrolls into view only for a reader who is within this distance of the end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function OlderMessagesStatus({ history }: { history: ThreadMessages }): ReactElement | null {
  const { colors } = useTheme();
  const { savedMessages, error, refetch, loadOlder, hasOlderFailed } = history;
  const isHistoryMissing = savedMessages === undefined && error !== undefined;
  const retryLoad = isHistoryMissing ? refetch : hasOlderFailed && loadOlder;
  if (retryLoad) {
    return (
      <Button label="Load earlier messages" variant="text" icon={Refresh} onPress={retryLoad} />
    );
  }
  if (!loadOlder) return null;
  return <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />;
}

interface MessageListProps {
  ref: Ref<FlatList<TimelineItem>>;
  history: ThreadMessages;
  isInternal: boolean;
  requestActions: RequestActions;
}

export function MessageList({
  ref,
  history,
  isInternal,
  requestActions,
}: MessageListProps): ReactElement {
  const paddingHorizontal = useScreenMargin();
  const getNowMs = useServerClock();
  const items = useMemo(() => buildTimeline(history.messages), [history.messages]);

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    const { message, separatorDate, hasCaption } = item;
    return (
      <View style={message.request || hasCaption ? styles.groupEnd : styles.groupedItem}>
        {separatorDate !== undefined && (
          <Text variant="caption" role="heading" align="center" style={styles.separator}>
            {formatRelativeDate(separatorDate, toCalendarDate(new Date(getNowMs())))}
          </Text>
        )}
        {message.request ? (
          <RequestCard request={message.request} actions={requestActions} />
        ) : (
          <MessageBubble message={message} isInternal={isInternal} hasCaption={hasCaption} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={items}
      renderItem={renderItem}
      keyExtractor={({ message }) => message.id}
      initialNumToRender={15}
      onEndReached={history.loadOlder}
      onEndReachedThreshold={1}
      ListFooterComponent={<OlderMessagesStatus history={history} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end is the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  groupEnd: { paddingBottom: spacing.md },
  groupedItem: { paddingBottom: spacing.xs },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
