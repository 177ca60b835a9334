import { useState, type ReactElement } from 'react';
import { PickerField } from '../../components/form/PickerField';
import { useFormField } from '../../components/form/useFormField';
import { Global } from '../../components/icons';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Text } from '../../components/Text';
import { matchesSearch } from '../../domain/search';
import { useListTimeZonesQuery } from '../../services/firm';

/** Turns `America/New_York` into `New York`. */
function getCityName(timeZoneId: string): string {
  return timeZoneId.slice(timeZoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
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
          <SheetList
            data={timeZones.filter(({ id, description }) =>
              matchesSearch(search, [id, description]),
            )}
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
