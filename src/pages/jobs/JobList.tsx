import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { JobFilters } from '../../api/types';
import { Button } from '../../components/Button';
import type { EmptyStateProps } from '../../components/EmptyState';
import { playSelectionHaptic } from '../../components/haptics';
import { Add, Close } from '../../components/icons';
import { JOB_STATUSES } from '../../components/jobAppearance';
import { List } from '../../components/List';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAndroidBackButton } from '../../components/useAndroidBackButton';
import { useLatestCallback } from '../../components/useLatestCallback';
import { formatNumber } from '../../domain/number';
import { formatCount } from '../../domain/plural';
import { useJobList } from '../../offline/jobs/jobHooks';
import { useToday } from '../../redux/clock';
import { useMember } from '../../redux/sessionHooks';
import { useMemberName } from '../../services/members';
import { canMatchClosedJobs, groupJobsByDueDate } from './dueGroups';
import { JobFilterBar } from './JobFilterBar';
import { JobListMenu } from './JobListMenu';
import { JobRow } from './JobRow';
import { buildJobFilters, countRefinements, NO_REFINEMENTS, type Refinements } from './refinements';
import { SelectionBar } from './SelectionBar';
import { useJobSelection } from './useJobSelection';

interface JobListProps {
  title: string;
  /** Filters that the user cannot change. Without them, the list is the Jobs tab. */
  fixedFilters?: JobFilters;
  empty: EmptyStateProps;
}

function describeList(totalCount: number, filters: JobFilters, uid: string): string {
  const countText = formatCount(totalCount, filters.open ? 'open job' : 'job');
  return filters.assigneeUid === uid ? `${countText} · assigned to me` : countText;
}

export function JobList({ title, fixedFilters, empty }: JobListProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { uid } = useMember();
  const getMemberName = useMemberName();
  const [search, setSearch] = useState('');
  const [refinements, setRefinements] = useState(NO_REFINEMENTS);
  const isTab = fixedFilters === undefined;
  const hidesClosedJobs = isTab && refinements.statuses.length === 0;
  const isRefined = search.trim() !== '' || countRefinements(refinements) > 0;

  const filters = {
    ...buildJobFilters(refinements, search, today),
    open: hidesClosedJobs || undefined,
    ...fixedFilters,
  };
  const {
    jobs,
    totalCount = 0,
    isStale,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useJobList(filters);
  const canHoldClosedJobs = canMatchClosedJobs(filters);
  const items = jobs && groupJobsByDueDate(jobs, { today, canHoldClosedJobs, hasNextPage });
  const selection = useJobSelection(filters, jobs?.map((job) => job.id) ?? [], totalCount);
  const selectedIds = selection.isActive ? selection.jobIds : undefined;
  const loadingText = error ? undefined : 'Loading…';
  const isFocused = useIsFocused();
  useAndroidBackButton(selection.stop, selection.isActive && isFocused);

  const pressJob = useLatestCallback((jobId: string) => {
    if (selection.isActive) selection.toggleJob(jobId);
    else navigation.navigate('JobDetail', { jobId });
  });
  const longPressJob = useLatestCallback((jobId: string) => {
    playSelectionHaptic();
    selection.toggleJob(jobId);
  });

  function changeRefinements(changes: Partial<Refinements>): void {
    setRefinements((current) => ({ ...current, ...changes }));
  }

  function clearFilters(): void {
    setSearch('');
    setRefinements(NO_REFINEMENTS);
  }

  return (
    <Screen
      variant={isTab ? 'tab' : 'stack'}
      title={selection.isActive ? `${formatNumber(selection.count)} selected` : title}
      subtitle={jobs && !isStale ? describeList(totalCount, filters, uid) : loadingText}
      actions={
        selection.isActive ? (
          <RoundButton icon={Close} label="Stop selecting" onPress={selection.stop} />
        ) : (
          <>
            <JobListMenu jobCount={isStale ? 0 : totalCount} selection={selection} />
            {isTab && (
              <RoundButton
                icon={Add}
                label="New job"
                variant="primary"
                onPress={() => navigation.navigate('JobEditor')}
              />
            )}
          </>
        )
      }
      toolbar={
        <JobFilterBar
          search={search}
          onSearchChange={setSearch}
          refinements={refinements}
          onChange={changeRefinements}
          fixedFilters={fixedFilters ?? {}}
        />
      }
      footer={selection.isActive && <SelectionBar selection={selection} totalCount={totalCount} />}
      scrollable={false}
    >
      <List
        scrollResetKey={JSON.stringify(filters)}
        items={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={(item) =>
          item.type === 'header' ? (
            <SectionHeader title={item.title} />
          ) : (
            <JobRow
              job={item.job}
              assigneeName={getMemberName(item.job.assigneeUid)}
              isSelected={selectedIds?.has(item.job.id)}
              onPress={pressJob}
              onLongPress={longPressJob}
            />
          )
        }
        error={error}
        onRefresh={refetch}
        onEndReached={hasNextPage ? fetchNextPage : undefined}
        isLoadingNextPage={isFetchingNextPage}
        onClearFilters={isRefined ? clearFilters : undefined}
        empty={empty}
        footer={
          jobs &&
          hidesClosedJobs &&
          !hasNextPage &&
          !selection.isActive && (
            <Button
              label="Include complete and cancelled jobs"
              variant="text"
              onPress={() => changeRefinements({ statuses: [...JOB_STATUSES] })}
            />
          )
        }
      />
    </Screen>
  );
}
