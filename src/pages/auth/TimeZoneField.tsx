import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { PickerField } from '../../components/form/PickerField';
import { useFormField } from '../../components/form/useFormField';
import { Global } from '../../components/icons';
import { ListCell } from '../../components/ListCell';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useListTimeZonesQuery, type TimeZone } from '../../services/firm';

/** Turns `America/New_York` into `New York`. */
function getCityName(timeZoneId: string): string {
  return timeZoneId.slice(timeZoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function filterTimeZones(timeZones: TimeZone[], search: string): TimeZone[] {
  const words = search.toLowerCase().split(/\s+/);
  return timeZones.filter(({ id, description }) => {
    const text = `${id} ${description}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

interface TimeZoneListProps {
  value: string;
  onSelect(timeZoneId: string): void;
}

function TimeZoneList({ value, onSelect }: TimeZoneListProps): ReactElement {
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useListTimeZonesQuery();
  return (
    <>
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder="Search time zones"
        variant="filled"
      />
      <QueryContent data={data} error={error} onRetry={refetch}>
        {(timeZones) => (
          <FlashList
            CellRendererComponent={ListCell}
            data={filterTimeZones(timeZones, search)}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <Text color="textSecondary" align="center">
                No matches. Try your country, or a large city nearby.
              </Text>
            }
            renderItem={({ item: { id, description } }) => (
              <OptionRow
                option={{ value: id, label: getCityName(id), description }}
                role="radio"
                checked={id === value}
                onPress={() => onSelect(id)}
              />
            )}
          />
        )}
      </QueryContent>
    </>
  );
}

export function TimeZoneField({ name }: { name: string }): ReactElement {
  const { value, setValue } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        name={name}
        label="Time zone"
        hint="A job becomes overdue at midnight in this time zone."
        icon={Global}
        valueText={getCityName(value)}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title="Time zone" scrollable={false}>
        <TimeZoneList
          value={value}
          onSelect={(timeZoneId) => {
            setValue(timeZoneId);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
