import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobFilters } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { CalendarAdd, Setting4 } from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Switch } from '../../components/Switch';
import { useMember } from '../../redux/sessionHooks';
import { spacing } from '../../theme/metrics';
import { canMatchClosedJobs } from './dueGroups';
import { FilterSheet } from './FilterSheet';
import { countRefinements, NO_REFINEMENTS, type Refinements } from './refinements';
import { type FilterName, useFilterMenus } from './useFilterMenus';

interface JobFilterBarProps {
  search: string;
  onSearchChange(search: string): void;
  refinements: Refinements;
  onChange(changes: Partial<Refinements>): void;
  fixedFilters: JobFilters;
}

export function JobFilterBar({
  search,
  onSearchChange,
  refinements,
  onChange,
  fixedFilters,
}: JobFilterBarProps): ReactElement {
  const { uid } = useMember();
  const menus = useFilterMenus(refinements, fixedFilters);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const isMine = refinements.assigneeUid === uid;
  const refinementCount = countRefinements(refinements);
  const toggleUnextended = (): void =>
    onChange({ unextendedReturns: !refinements.unextendedReturns });

  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <DebouncedSearchField
            placeholder="Search client or job"
            value={search}
            onChangeText={onSearchChange}
          />
        </View>
        <RoundButton
          icon={Setting4}
          label="Filters"
          badgeCount={refinementCount}
          onPress={() => setIsOverviewOpen(true)}
        />
      </View>
      <ChipRow>
        {!fixedFilters.assigneeUid && (
          <Chip
            label="Mine"
            selected={isMine}
            onPress={() => onChange({ assigneeUid: isMine ? null : uid })}
          />
        )}
        {menus.map(({ name, title, valueText }) => (
          <Chip
            key={name}
            label={valueText ?? title}
            selected={valueText !== undefined}
            hasMenu
            onPress={() => setOpenFilter(name)}
          />
        ))}
        <Chip
          label="Not extended"
          selected={refinements.unextendedReturns}
          onPress={toggleUnextended}
        />
      </ChipRow>
      <Sheet
        visible={isOverviewOpen}
        onClose={() => setIsOverviewOpen(false)}
        title="Filters"
        footer={
          <ButtonRow>
            <Button
              label="Clear all"
              variant="secondary"
              disabled={refinementCount === 0}
              onPress={() => onChange(NO_REFINEMENTS)}
            />
            <Button label="Show jobs" onPress={() => setIsOverviewOpen(false)} />
          </ButtonRow>
        }
      >
        <View>
          {menus.map(({ name, title, icon, valueText }) => (
            <Row
              key={name}
              title={title}
              icon={icon}
              value={valueText ?? 'Any'}
              onPress={() => setOpenFilter(name)}
            />
          ))}
          <Row
            title="Not extended"
            subtitle="Returns neither complete nor extended"
            icon={CalendarAdd}
            trailing={
              <Switch
                label="Not extended"
                value={refinements.unextendedReturns}
                onValueChange={toggleUnextended}
              />
            }
          />
        </View>
      </Sheet>
      <FilterSheet
        name={openFilter}
        refinements={refinements}
        offersClosedStatuses={canMatchClosedJobs(fixedFilters)}
        onChange={onChange}
        onClose={() => setOpenFilter(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  search: { flex: 1 },
});
