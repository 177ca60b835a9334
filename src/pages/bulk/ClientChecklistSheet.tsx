import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import type { ClientFilters } from '../../api/types';
import { Button } from '../../components/Button';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { ListCell } from '../../components/ListCell';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useClientList } from '../../offline/clients/clientHooks';
import { summarizeClient } from '../clients/describeClient';

interface ClientChecklistSheetProps {
  title: string;
  subtitle: string;
  filters: ClientFilters;
  markedIds: string[];
  onChange(markedIds: string[]): void;
  onClose(): void;
}

export function ClientChecklistSheet({
  filters,
  markedIds,
  onChange,
  ...sheetProps
}: ClientChecklistSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const { clients, error, refetch, fetchNextPage } = useClientList({ ...filters, search });

  function toggleClient(clientId: string): void {
    onChange(
      markedIds.includes(clientId)
        ? markedIds.filter((id) => id !== clientId)
        : [...markedIds, clientId],
    );
  }

  return (
    <Sheet
      {...sheetProps}
      visible
      scrollable={false}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <DebouncedSearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Search clients"
        variant="filled"
      />
      <QueryContent data={clients} error={error} onRetry={refetch}>
        {(items) => (
          <FlashList
            data={items}
            CellRendererComponent={ListCell}
            extraData={markedIds}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            onEndReached={fetchNextPage}
            renderItem={({ item: client }) => (
              <OptionRow
                option={{
                  value: client.id,
                  label: client.name,
                  description: summarizeClient(client),
                }}
                role="checkbox"
                checked={markedIds.includes(client.id)}
                onPress={() => toggleClient(client.id)}
              />
            )}
            ListEmptyComponent={
              <Text variant="secondary" align="center">
                {search
                  ? 'No client matches this search.'
                  : 'No clients yet. Add them on the Clients tab.'}
              </Text>
            }
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
