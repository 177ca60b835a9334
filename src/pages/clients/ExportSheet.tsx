import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { isApiError } from '../../api/apiError';
import { describeError } from '../../api/errorWording';
import {
  Briefcase,
  Calendar,
  Clock,
  type Icon,
  Profile2User,
  Timer1,
} from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { formatMonth, getMonthRange, getYear } from '../../domain/calendarDate';
import { useDevice } from '../../platform/DeviceContext';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useAppDispatch } from '../../redux/hooks';
import { type ExportRequest, fetchExport } from '../../services/exports';
import { useTheme } from '../../theme/theme';

interface ExportSheetProps {
  visible: boolean;
  onClose(): void;
  /** The month, `YYYY-MM`, whose time is offered. */
  month: string;
}

interface ExportChoice {
  title: string;
  subtitle: string;
  icon: Icon;
  fileName: string;
  request: ExportRequest;
}

function listExportChoices(month: string, today: string): ExportChoice[] {
  const { from, to } = getMonthRange(month);
  const year = getYear(from);
  return [
    {
      title: 'Clients',
      subtitle: 'Contact details, archived clients included',
      icon: Profile2User,
      fileName: `clients-${today}.csv`,
      request: { resource: 'clients' },
    },
    {
      title: 'Jobs',
      subtitle: 'Status, people, due dates and time logged',
      icon: Briefcase,
      fileName: `jobs-${today}.csv`,
      request: { resource: 'jobs' },
    },
    {
      title: `Time in ${formatMonth(month)}`,
      subtitle: 'Each entry of the month, with its note',
      icon: Clock,
      fileName: `time-${month}.csv`,
      request: { resource: 'time-entries', params: { dateFrom: from, dateTo: to } },
    },
    {
      title: `Time in ${year}`,
      subtitle: 'Each entry of the year',
      icon: Calendar,
      fileName: `time-${year}.csv`,
      request: {
        resource: 'time-entries',
        params: { dateFrom: `${year}-01-01`, dateTo: `${year}-12-31` },
      },
    },
    {
      title: 'All time',
      subtitle: 'Every entry the firm has logged',
      icon: Timer1,
      fileName: `time-all-${today}.csv`,
      request: { resource: 'time-entries' },
    },
  ];
}

function ExportChoices({ month, onShared }: { month: string; onShared(): void }): ReactElement {
  const { colors } = useTheme();
  const { fileSharer } = useDevice();
  const dispatch = useAppDispatch();
  const today = useToday();
  const offlineReason = useOfflineReason('export');
  const [runningFileName, setRunningFileName] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareExport({ fileName, request }: ExportChoice): Promise<void> {
    if (runningFileName) return;
    setRunningFileName(fileName);
    setErrorMessage(undefined);
    try {
      const text = await dispatch(fetchExport(request));
      await fileSharer.shareTextFile({ name: fileName, mimeType: 'text/csv', text });
      onShared();
    } catch (error) {
      setErrorMessage(
        isApiError(error)
          ? describeError(error)
          : 'This phone couldn’t share the file. Free up some space and try again.',
      );
    } finally {
      setRunningFileName(undefined);
    }
  }

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View>
        {listExportChoices(month, today).map((choice) => (
          <Row
            key={choice.fileName}
            title={choice.title}
            subtitle={choice.subtitle}
            icon={choice.icon}
            tone="accent"
            disabledReason={offlineReason}
            trailing={
              choice.fileName === runningFileName ? (
                <ActivityIndicator aria-label="Preparing the file" color={colors.accent} />
              ) : undefined
            }
            onPress={() => void shareExport(choice)}
          />
        ))}
      </View>
    </>
  );
}

export function ExportSheet({ month, ...sheetProps }: ExportSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Export" subtitle="CSV files that open in Excel">
      <ExportChoices month={month} onShared={sheetProps.onClose} />
    </Sheet>
  );
}
