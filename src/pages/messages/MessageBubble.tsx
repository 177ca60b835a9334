import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinkedText } from '../../components/LinkedText';
import { PendingMark } from '../../components/PendingMark';
import { Text } from '../../components/Text';
import { formatTime } from '../../domain/calendarDate';
import type { ShownMessage } from '../../offline/messages/messageHooks';
import { useWriteState } from '../../offline/queueHooks';
import { useMember } from '../../redux/sessionHooks';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';
import { NotSavedNotice } from '../notSaved/NotSavedNotice';
import { splitMentions } from './mentions';
import { useColleagues } from './useColleagues';

function MentionText({ body, isOwn }: { body: string; isOwn: boolean }): ReactNode {
  const names = [useMember(), ...useColleagues()].map(({ displayName }) => displayName);
  return splitMentions(body, names).map((part, index) =>
    index % 2 === 0 ? (
      <LinkedText key={index} text={part} />
    ) : (
      <Text key={index} variant="rowTitle" color={isOwn ? 'surface' : 'info'}>
        {part}
      </Text>
    ),
  );
}

interface MessageBubbleProps {
  message: ShownMessage;
  isInternal: boolean;
  hasCaption: boolean;
}

export function MessageBubble({
  message,
  isInternal,
  hasCaption,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const isOwn = message.authorUid === useMember().uid;
  const writeState = useWriteState(message.id);
  const ownTextColor = isInternal ? 'surface' : 'onPrimary';
  if (writeState === 'notSaved') return <NotSavedNotice itemId={message.id} />;
  return (
    <View style={[styles.column, isOwn && styles.ownColumn]}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          isOwn && isInternal && styles.ownInternalBubble,
        ]}
      >
        <Text color={isOwn ? ownTextColor : 'text'} selectable>
          {isInternal && message.body.includes('@') ? (
            <MentionText body={message.body} isOwn={isOwn} />
          ) : (
            <LinkedText text={message.body} />
          )}
        </Text>
      </View>
      {writeState === 'pending' && <PendingMark />}
      {writeState === 'saved' && hasCaption && (
        <Text variant="caption" style={styles.caption}>
          {isOwn ? 'You' : message.authorName} · {formatTime(message.sentAt)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: { maxWidth: '82%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  otherBubble: { backgroundColor: colors.surface, borderBottomLeftRadius: radii.small },
  ownBubble: { backgroundColor: colors.primary, borderBottomRightRadius: radii.small },
  ownInternalBubble: { backgroundColor: colors.info },
  caption: { paddingHorizontal: 6 },
}));
