import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errorWording';
import type { JobNote } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Trash } from '../../components/icons';
import { InputButton } from '../../components/InputButton';
import { LinkedText } from '../../components/LinkedText';
import { PendingMark } from '../../components/PendingMark';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { formatTimestamp } from '../../domain/calendarDate';
import { useWriteState } from '../../offline/queueHooks';
import { useLocalToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useDeleteJobNoteMutation } from '../../services/jobs';
import { spacing } from '../../theme/metrics';
import { useActor } from './useActor';

export function NoteCard({ note }: { note: JobNote }): ReactElement {
  const actor = useActor();
  const localToday = useLocalToday();
  const isPending = useWriteState(note.id) === 'pending';
  const offlineReason = useOfflineReason('delete a note');
  const [deleteNote, { error }] = useDeleteJobNoteMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeletable = !isPending && (actor.isAdmin || actor.uid === note.authorUid);

  async function confirmDeletion(): Promise<void> {
    if ((await deleteNote({ jobId: note.jobId, noteId: note.id })).error) return;
    setIsConfirming(false);
    showToast('Note deleted');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={note.authorName} size="compact" />
        <View style={styles.author}>
          <Text variant="label">{note.authorName}</Text>
          <Text variant="caption">{formatTimestamp(note.createdAt, localToday)}</Text>
        </View>
        {isPending && <PendingMark />}
        {isDeletable && (
          <InputButton icon={Trash} label="Delete note" onPress={() => setIsConfirming(true)} />
        )}
      </View>
      <Text selectable>
        <LinkedText text={note.body} />
      </Text>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        destructive
        title="Delete this note?"
        message={`The note by ${note.authorName} is removed for the whole team.`}
        confirmLabel="Delete"
        disabledReason={offlineReason}
        errorMessage={error && describeError(error)}
        onConfirm={confirmDeletion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
