import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job, Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Activity } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { formatTimestamp } from '../../domain/calendarDate';
import { useIsCreationQueued } from '../../offline/queueHooks';
import { useLocalToday, useToday } from '../../redux/clock';
import { flattenPages } from '../../services/base';
import { useGetJobActivityInfiniteQuery } from '../../services/jobs';
import { spacing } from '../../theme/metrics';
import { describeActivity } from './describeActivity';
import { useNames } from './useNames';

export function ActivityTab({ job }: { job: Job }): ReactElement {
  const isCreationQueued = useIsCreationQueued(job.id);
  const query = useGetJobActivityInfiniteQuery(isCreationQueued ? skipToken : job.id);
  const entries =
    isCreationQueued || query.currentData ? flattenPages(query.currentData) : undefined;

  if (entries?.length === 0) {
    return (
      <EmptyState
        icon={Activity}
        title="No activity yet"
        message="Changes to this job appear here once they are saved."
      />
    );
  }
  return (
    <QueryContent data={entries} error={query.error} onRetry={query.refetch}>
      {(loadedEntries) => (
        <>
          <RowGroup>
            {loadedEntries.map((entry) => (
              <ActivityRow key={entry.sequenceNumber} entry={entry} />
            ))}
          </RowGroup>
          {query.hasNextPage && (
            <Button
              label="Show earlier activity"
              variant="text"
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

function ActivityRow({ entry }: { entry: Schemas['ActivityRead'] }): ReactElement {
  const today = useToday();
  const localToday = useLocalToday();
  const { getFullName } = useNames();
  const { sentence, quote, icon, tone } = describeActivity(entry, { today, getFullName });
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{sentence}</Text>
        {quote ? <Text color="textSecondary">“{quote}”</Text> : null}
        <Text variant="caption">{formatTimestamp(entry.createdAt, localToday)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
