import { type ReactElement, useState } from 'react';

import type { ClientFilters } from '../../api/types';
import { Button } from '../../components/Button';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Text } from '../../components/Text';
import { toggleItem } from '../../domain/toggleItem';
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
          <SheetList
            data={items}
            extraData={markedIds}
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
                onPress={() => onChange(toggleItem(markedIds, client.id))}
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
