import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { BarRow } from '../../components/BarRow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { addMonths, formatMonth, getMonth } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import type { HoursReport } from '../../services/reports';
import { sizes, spacing } from '../../theme/metrics';

interface HoursCardProps {
  month: string;
  onChangeMonth(month: string): void;
  report: HoursReport | undefined;
  error: unknown;
  onRetry(): unknown;
}

function HoursTable({ report }: { report: HoursReport }): ReactElement {
  const maxMinutes = Math.max(...report.items.map((item) => item.minutes));
  return (
    <View>
      {report.items.map(({ uid, displayName, active, minutes, hours }) => (
        <Fragment key={uid}>
          <BarRow
            label={active ? displayName : `${displayName} (disabled)`}
            value={minutes}
            maxValue={maxMinutes}
            valueText={hours.toFixed(1)}
            leading={<Avatar name={displayName} size="compact" />}
          />
          <Divider />
        </Fragment>
      ))}
      <View accessible style={styles.row}>
        <Text variant="rowTitle">Total</Text>
        <Text variant="rowTitle" tabular>
          {report.totalHours.toFixed(1)}
        </Text>
      </View>
    </View>
  );
}

export function HoursCard({
  month,
  onChangeMonth,
  report,
  error,
  onRetry,
}: HoursCardProps): ReactElement {
  const currentMonth = getMonth(useToday());
  const isCompact = useIsCompact();
  return (
    <Card variant="summary" style={styles.card}>
      <View style={isCompact ? styles.stackedHeader : styles.row}>
        <Text variant="rowTitle" role="heading">
          Hours logged
        </Text>
        <PeriodStepper
          unit="month"
          variant="filled"
          label={formatMonth(month)}
          hasNext={month < currentMonth}
          onStep={(direction) => onChangeMonth(addMonths(month, direction))}
        />
      </View>
      <QueryContent data={report} error={error} onRetry={onRetry}>
        {(loadedReport) => <HoursTable report={loadedReport} />}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  stackedHeader: { gap: spacing.sm },
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
