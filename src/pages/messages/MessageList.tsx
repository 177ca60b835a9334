import { type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { ArrowDown2, Refresh } from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { useScreenMargin } from '../../components/useContentInsets';
import type { ThreadMessages } from '../../offline/messages/messageHooks';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { RequestActions } from '../requests/useRequestSheets';
import { buildTimeline } from './timeline';
import { TimelineRow } from './TimelineRow';
import { NEWEST_MESSAGE_OFFSET, type MessageScroll } from './useMessageScroll';

// Keeps older messages still when a new one arrives. It is off at the newest message: the rows of
// a short thread move in each frame of the keyboard's animation, and it would scroll for each move.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_MESSAGE_OFFSET };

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
  scroll: MessageScroll;
  history: ThreadMessages;
  unreadCount: number;
  isInternal: boolean;
  requestActions: RequestActions;
}

export function MessageList({
  scroll: { listRef, isAtNewest, onScroll, scrollToNewest },
  history,
  unreadCount,
  isInternal,
  requestActions,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = useScreenMargin();
  const items = buildTimeline(history.messages);

  return (
    <>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={items}
        renderItem={({ item }) => (
          <TimelineRow {...item} isInternal={isInternal} requestActions={requestActions} />
        )}
        keyExtractor={({ message }) => message.id}
        initialNumToRender={15}
        windowSize={5}
        // After a failure, the footer's change of height would report the end again and again.
        onEndReached={history.hasOlderFailed ? undefined : history.loadOlder}
        onEndReachedThreshold={1}
        ListFooterComponent={<OlderMessagesStatus history={history} />}
        onScroll={onScroll}
        maintainVisibleContentPosition={isAtNewest ? undefined : SCROLL_ANCHORING}
        // On Android, text in a clipped row cannot be selected.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      />
      {!isAtNewest && (
        <View style={[styles.newestButton, { right: paddingHorizontal }]}>
          <RoundButton
            icon={ArrowDown2}
            label="Go to the newest message"
            tone="accent"
            badgeCount={unreadCount}
            onPress={scrollToNewest}
          />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The list is inverted, so its end is the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  newestButton: {
    position: 'absolute',
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: colors.floatingShadow,
  },
}));
