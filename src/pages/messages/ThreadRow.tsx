import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Briefcase, Messages2, People } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatShortTimestamp } from '../../domain/calendarDate';
import { getFirstName } from '../../domain/names';
import { useLocalToday } from '../../redux/clock';
import { usePreference } from '../../redux/preferencesSlice';
import { useMember } from '../../redux/sessionHooks';
import type { Thread } from '../../services/threads';
import { spacing } from '../../theme/metrics';
import { getDraftPreference } from './useDraft';

function describeLastMessage({ lastMessage }: Thread, memberUid: string): string {
  if (lastMessage === null) return 'No messages yet';
  const { kind, authorUid, authorName, body } = lastMessage;
  const prefixes = {
    request: 'Request',
    answer: 'Answered',
    text: authorUid === memberUid ? 'You' : getFirstName(authorName),
  };
  return `${prefixes[kind]}: ${body}`;
}

/** Returns one line: the member's draft or, with none or with unread messages, the last message. */
function usePreview(thread: Thread): string {
  const { uid } = useMember();
  const [draft] = usePreference(getDraftPreference(thread.id));
  const showsDraft = draft.trim() !== '' && thread.unreadCount === 0;
  return (showsDraft ? `Draft: ${draft}` : describeLastMessage(thread, uid)).replace(/\s+/g, ' ');
}

interface ThreadRowProps {
  thread: Thread;
  /** Replaces the thread's title and client name, on a screen that already shows them. */
  title?: string;
}

function ThreadIcon({ thread, title }: ThreadRowProps): ReactElement {
  if (thread.kind === 'internal') {
    return <IconTile icon={thread.jobId ? Briefcase : People} tone="info" />;
  }
  return title ? <IconTile icon={Messages2} /> : <Avatar name={thread.title} />;
}

export function ThreadRow({ thread, title }: ThreadRowProps): ReactElement {
  const navigation = useNavigation();
  const localToday = useLocalToday();
  const { unreadCount, lastMessageAt } = thread;
  const preview = usePreview(thread);
  const clientName = thread.jobId && !title ? thread.clientName : null;
  const heading = title ?? clientName ?? thread.title;
  const jobTitle = clientName ? thread.title : null;
  const timeText = lastMessageAt && formatShortTimestamp(lastMessageAt, localToday);
  const unreadText = unreadCount > 0 && `${unreadCount} unread`;
  const hasLargeText = useHasLargeText();
  const detailLineCount = hasLargeText ? 2 : 1;
  const time = timeText ? (
    <Text variant="caption" maxFontSizeMultiplier={1.5}>
      {timeText}
    </Text>
  ) : null;
  return (
    <Card
      label={[heading, jobTitle, unreadText, preview, timeText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      {!hasLargeText && <ThreadIcon thread={thread} title={title} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={detailLineCount + 1} style={styles.fill}>
            {heading}
          </Text>
          {!hasLargeText && time}
        </View>
        {jobTitle ? (
          <Text variant="caption" numberOfLines={detailLineCount}>
            {jobTitle}
          </Text>
        ) : null}
        <View style={styles.line}>
          <Text
            variant="secondary"
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={detailLineCount}
            style={styles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        {hasLargeText && time}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
