import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Add, Briefcase } from '../../components/icons';
import { JobList } from './JobList';

export function JobsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <JobList
      title="Jobs"
      empty={{
        icon: Briefcase,
        title: 'No open jobs',
        message: 'Pick a client and a template, and the steps are laid out for you.',
        action: { label: 'Create job', icon: Add, onPress: () => navigation.navigate('JobEditor') },
      }}
    />
  );
}
