import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Client } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { Add, Buildings, Check } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useClientList } from '../../offline/clients/clientHooks';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ClientContactFields, ClientIdentityFields } from './ClientFields';
import { clientFormSchema, createClientFormValues } from './clientFormValues';
import { summarizeClient } from './describeClient';
import { useCreateClient } from './useCreateClient';

interface ClientPickerSheetProps {
  selectedId: string | undefined;
  /** Offers a first row with this title, which selects null. */
  noneLabel?: string;
  onSelect(client: Client | null): void;
  onClose(): void;
}

export function ClientPickerSheet({
  selectedId,
  noneLabel,
  onSelect,
  onClose,
}: ClientPickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const createClient = useCreateClient();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const { clients, error, refetch, fetchNextPage } = useClientList({ search });

  function renderClient({ item: client }: { item: Client }): ReactElement {
    const isSelected = client.id === selectedId;
    return (
      <Row
        title={client.name}
        subtitle={summarizeClient(client)}
        leading={<Avatar name={client.name} />}
        trailing={isSelected ? <Check size={20} color={colors.accentText} /> : null}
        role="radio"
        checked={isSelected}
        onPress={() => onSelect(client)}
      />
    );
  }

  return (
    <>
      <Sheet
        visible
        title="Choose a client"
        scrollable={false}
        onClose={onClose}
        footer={
          <Button
            label="Add a new client"
            variant="secondary"
            icon={Add}
            onPress={() => setIsAdding(true)}
          />
        }
      >
        <SearchField
          placeholder="Search clients"
          variant="filled"
          value={searchText}
          onChangeText={setSearchText}
        />
        <QueryContent data={clients} error={error} onRetry={refetch}>
          {(items) => (
            <SheetList
              data={items}
              extraData={selectedId}
              renderItem={renderClient}
              onEndReached={fetchNextPage}
              ListHeaderComponent={
                noneLabel && !search ? (
                  <Row
                    title={noneLabel}
                    icon={Buildings}
                    tone="neutral"
                    trailing={null}
                    onPress={() => onSelect(null)}
                  />
                ) : null
              }
              ListEmptyComponent={
                <Text color="textSecondary" align="center" style={styles.emptyText}>
                  {search
                    ? 'No client matches this search. You can add them below.'
                    : 'No clients yet. Add your first one below.'}
                </Text>
              }
            />
          )}
        </QueryContent>
      </Sheet>
      <FormSheet
        visible={isAdding}
        title="New client"
        submitLabel="Add client"
        initialValues={createClientFormValues({ name: searchText.trim() })}
        validationSchema={clientFormSchema}
        onSubmit={withFormErrors(async (values) => onSelect(await createClient(values)))}
        onClose={() => setIsAdding(false)}
      >
        <ClientIdentityFields autoFocus={searchText === ''} />
        <ClientContactFields />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({ emptyText: { paddingVertical: spacing.xxl } });
