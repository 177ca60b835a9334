import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ClientFilters } from '../../api/types';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import type { EmptyStateProps } from '../../components/EmptyState';
import { Add, Archive, DocumentUpload, Profile2User } from '../../components/icons';
import { List } from '../../components/List';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/plural';
import { useClientList } from '../../offline/clients/clientHooks';
import { ClientRow } from './ClientRow';

interface Scope {
  label: string;
  noun: [singular: string, plural: string];
  filters: ClientFilters;
}

const ALL_SCOPE: Scope = { label: 'All', noun: ['client', 'clients'], filters: {} };
const SCOPES: Scope[] = [
  ALL_SCOPE,
  { label: 'Individuals', noun: ['individual', 'individuals'], filters: { kind: 'individual' } },
  { label: 'Businesses', noun: ['business', 'businesses'], filters: { kind: 'business' } },
  { label: 'Archived', noun: ['archived client', 'archived clients'], filters: { archived: true } },
];

const EMPTY_ARCHIVE: EmptyStateProps = {
  icon: Archive,
  tone: 'neutral',
  title: 'No archived clients',
  message: 'Archive a client you no longer work with. Their jobs and messages are kept.',
};

export function ClientsScreen(): ReactElement {
  const navigation = useNavigation();
  const [scope, setScope] = useState(ALL_SCOPE);
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const { clients, totalCount, ...query } = useClientList({ ...scope.filters, search });
  const isFiltered = search !== '' || scope.filters.kind !== undefined;
  const isFirmEmpty = scope === ALL_SCOPE && !isFiltered && clients?.length === 0;

  const openEditor = (): void => navigation.navigate('ClientEditor');
  const openImport = (): void => navigation.navigate('ImportClients');

  function clearFilters(): void {
    setSearchText('');
    setScope(ALL_SCOPE);
  }

  const emptyFirm: EmptyStateProps = {
    icon: Profile2User,
    title: 'No clients yet',
    message: 'Bring your list from QuickBooks, your tax software or Excel, or add them one by one.',
    action: { label: 'Import a spreadsheet', icon: DocumentUpload, onPress: openImport },
  };

  return (
    <Screen
      variant="tab"
      title="Clients"
      subtitle={
        totalCount === undefined
          ? undefined
          : formatCount(totalCount, ...scope.noun) + (search && ' found')
      }
      actions={
        <>
          <RoundButton icon={DocumentUpload} label="Import clients" onPress={openImport} />
          <RoundButton icon={Add} label="New client" variant="primary" onPress={openEditor} />
        </>
      }
      toolbar={
        <>
          <DebouncedSearchField
            placeholder="Search clients"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {SCOPES.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                selected={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </ChipRow>
        </>
      }
      scrollable={false}
    >
      <List
        scrollResetKey={`${scope.label}:${search}`}
        items={clients}
        keyExtractor={({ id }) => id}
        renderItem={(client) => <ClientRow client={client} />}
        error={query.error}
        onRefresh={query.refetch}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        isLoadingNextPage={query.isFetchingNextPage}
        onClearFilters={isFiltered ? clearFilters : undefined}
        empty={scope.filters.archived ? EMPTY_ARCHIVE : emptyFirm}
        footer={
          isFirmEmpty && (
            <Button label="Add a client" variant="text" icon={Add} onPress={openEditor} />
          )
        }
      />
    </Screen>
  );
}
