import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Job } from '../../api/types';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { EmptyState } from '../../components/EmptyState';
import { SearchStatus } from '../../components/icons';
import {
  FIRM_WORK_LABEL,
  JOB_STATUS_APPEARANCE,
  JOB_TYPE_APPEARANCE,
} from '../../components/jobAppearance';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useJobList } from '../../offline/jobs/jobHooks';
import { useMember } from '../../redux/sessionHooks';

interface JobPickerSheetProps {
  onSelect(job: Job): void;
  onClose(): void;
}

/** Offers the member's open jobs, and searches all of the firm's. */
export function JobPickerSheet({ onSelect, onClose }: JobPickerSheetProps): ReactElement {
  const { uid } = useMember();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const list = useJobList(search ? { search } : { open: true, assigneeUid: uid });

  function renderJobs(jobs: Job[]): ReactElement {
    if (jobs.length === 0) {
      return (
        <EmptyState
          icon={SearchStatus}
          title={search ? 'No matches' : 'You have no open jobs'}
          message="Search by client or job name to log time on any job."
        />
      );
    }
    return (
      <View>
        {jobs.map((job) => (
          <Row
            key={job.id}
            title={job.clientName ?? FIRM_WORK_LABEL}
            subtitle={job.title}
            icon={JOB_TYPE_APPEARANCE[job.jobType].icon}
            tone={JOB_STATUS_APPEARANCE[job.status].tone}
            onPress={() => onSelect(job)}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet visible onClose={onClose} title="Which job?">
      <DebouncedSearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Search client or job"
        variant="filled"
      />
      <QueryContent data={list.jobs} error={list.error} onRetry={list.refetch}>
        {renderJobs}
      </QueryContent>
      {list.hasNextPage && (
        <Text variant="secondary" align="center">
          Search to find more jobs.
        </Text>
      )}
    </Sheet>
  );
}
