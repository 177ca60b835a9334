import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import type { EmptyStateProps } from '../../components/EmptyState';
import { Add, Edit, MessageQuestion, Messages2, Profile2User } from '../../components/icons';
import { List } from '../../components/List';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatNumber } from '../../domain/number';
import { useOpenRequests } from '../../offline/messages/requestHooks';
import { useUnreadCounts } from '../../offline/messages/threadHooks';
import { type ThreadKind, useGetUnreadCountsQuery } from '../../services/threads';
import { spacing } from '../../theme/metrics';
import { NewThreadSheet } from './NewThreadSheet';
import { ThreadRow } from './ThreadRow';
import { useThreadKind } from './useThreadKind';
import { useThreadSearch } from './useThreadSearch';

function OpenRequestsRow(): ReactElement {
  const navigation = useNavigation();
  const { requests, totalCount } = useOpenRequests();
  return (
    <RowGroup>
      <Row
        title="Open requests"
        icon={MessageQuestion}
        tone="waiting"
        value={requests && (totalCount > 0 ? `${totalCount} waiting` : 'None')}
        onPress={() => navigation.navigate('OpenRequests')}
      />
    </RowGroup>
  );
}

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation();
  const [kind, setKind] = useThreadKind();
  const [searchText, setSearchText] = useState('');
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const search = searchText.trim();
  const counts = useUnreadCounts();
  const countsQuery = useGetUnreadCountsQuery();
  const { threads, ...query } = useThreadSearch(kind, search, isUnreadOnly);
  const isFiltered = search !== '' || isUnreadOnly;

  // The tab stays mounted while jobs and clients, and so their threads, are added or renamed.
  const { refetch } = query;
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);

  function describeUnreadCount(): string | undefined {
    if (counts.total > 0) return `${formatNumber(counts.total)} unread`;
    if (countsQuery.data) return 'Nothing unread';
    return countsQuery.isError ? undefined : 'Loading…';
  }

  function clearFilters(): void {
    setSearchText('');
    setIsUnreadOnly(false);
  }

  const emptyStates: Record<ThreadKind, EmptyStateProps> = {
    internal: {
      icon: Messages2,
      title: 'No threads yet',
      message: 'Every job has a thread for the team, and you can start one on any subject.',
      action: { label: 'Start a thread', icon: Add, onPress: () => setIsCreating(true) },
    },
    client: {
      icon: Profile2User,
      title: 'No clients yet',
      message: 'Each client you add gets a thread for messages and requests.',
      action: {
        label: 'Add client',
        icon: Add,
        onPress: () => navigation.navigate('ClientEditor'),
      },
    },
  };

  return (
    <Screen
      variant="tab"
      title="Messages"
      subtitle={describeUnreadCount()}
      actions={
        <RoundButton
          icon={Edit}
          label="New thread"
          variant="primary"
          onPress={() => setIsCreating(true)}
        />
      }
      toolbar={
        <>
          <SegmentedControl<ThreadKind>
            label="Threads"
            options={[
              { value: 'internal', label: 'Internal', count: counts.internal },
              { value: 'client', label: 'Clients', count: counts.client },
            ]}
            value={kind}
            onChange={setKind}
          />
          <View style={styles.filters}>
            <View style={styles.search}>
              <DebouncedSearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder="Search threads"
              />
            </View>
            <Chip
              label="Unread"
              selected={isUnreadOnly}
              onPress={() => setIsUnreadOnly(!isUnreadOnly)}
            />
          </View>
        </>
      }
      scrollable={false}
    >
      <List
        key={kind}
        items={threads}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        keyExtractor={({ id }) => id}
        header={kind === 'client' && !isFiltered && <OpenRequestsRow />}
        error={query.error}
        onRefresh={query.refetch}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        isLoadingNextPage={query.isFetchingNextPage}
        empty={emptyStates[kind]}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
      {isCreating && <NewThreadSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
