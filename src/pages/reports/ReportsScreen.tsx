import { type ReactElement, useState } from 'react';

import { ExportSquare } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { getMonth } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import { useGetHoursReportQuery, useGetJobReportQuery } from '../../services/reports';
import { ExportSheet } from '../clients/ExportSheet';
import { HoursCard } from './HoursCard';
import { OverdueCard } from './OverdueCard';
import { StatusCard } from './StatusCard';

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const [isExportVisible, setIsExportVisible] = useState(false);
  const month = chosenMonth ?? getMonth(today);
  const jobQuery = useGetJobReportQuery();
  const hoursQuery = useGetHoursReportQuery(month);
  const refetchReports = (): Promise<unknown> =>
    Promise.all([jobQuery.refetch(), hoursQuery.refetch()]);

  return (
    <Screen
      title="Reports"
      actions={
        <RoundButton icon={ExportSquare} label="Export" onPress={() => setIsExportVisible(true)} />
      }
      onRefresh={refetchReports}
    >
      <QueryContent data={jobQuery.data} error={jobQuery.error} onRetry={refetchReports}>
        {({ byStatus, overdueByAssignee }) => (
          <>
            <StatusCard rows={byStatus} />
            <OverdueCard rows={overdueByAssignee} />
            <HoursCard
              month={month}
              onChangeMonth={setChosenMonth}
              report={hoursQuery.currentData}
              error={hoursQuery.error}
              onRetry={hoursQuery.refetch}
            />
          </>
        )}
      </QueryContent>
      <ExportSheet
        visible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
        month={month}
      />
    </Screen>
  );
}
