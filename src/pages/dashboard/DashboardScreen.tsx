import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Add, ArrowDown2 } from '../../components/icons';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryContent } from '../../components/QueryContent';
import { RoundButton } from '../../components/RoundButton';
import { ScalePressable } from '../../components/ScalePressable';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatLongDate } from '../../domain/calendarDate';
import { getFirstName } from '../../domain/names';
import { useToday } from '../../redux/clock';
import { definePreference, usePreference } from '../../redux/preferencesSlice';
import { useMember } from '../../redux/sessionHooks';
import type { DashboardScope } from '../../services/dashboard';
import { BackFromReviewSection } from './BackFromReviewSection';
import { DashboardSkeleton } from './DashboardSkeleton';
import { GettingStarted } from './GettingStarted';
import { ReviewsSection } from './ReviewsSection';
import { TasksSection } from './TasksSection';
import { useDashboard } from './useDashboard';
import { WeekSummary } from './WeekSummary';

const SCOPE_PREFERENCE = definePreference<DashboardScope>('dashboardScope', 'firm');

const SCOPE_LABELS = { mine: 'Mine', firm: 'Firm' };

const SCOPE_OPTIONS = [
  { value: 'mine', label: SCOPE_LABELS.mine, description: 'Jobs assigned to me' },
  { value: 'firm', label: SCOPE_LABELS.firm, description: 'Everyone’s jobs' },
] as const;

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const { displayName } = useMember();
  const today = useToday();
  const [scope, setScope] = usePreference(SCOPE_PREFERENCE);
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const { dashboard, filters, error, refetch } = useDashboard(scope);
  const isFirmEmpty = dashboard?.hasJobs === false;

  return (
    <Screen
      variant="tab"
      title={`Hello, ${getFirstName(displayName)}`}
      subtitle={formatLongDate(today)}
      leading={
        <ScalePressable label="My profile" onPress={() => navigation.navigate('Settings')}>
          <Avatar name={displayName} size="large" tone="accent" />
        </ScalePressable>
      }
      actions={
        !isFirmEmpty && (
          <RoundButton
            icon={Add}
            label="New job"
            variant="primary"
            onPress={() => navigation.navigate('JobEditor')}
          />
        )
      }
      onRefresh={refetch}
    >
      {isFirmEmpty ? (
        <GettingStarted />
      ) : (
        <>
          <SectionHeader
            title="This week"
            action={{
              label: SCOPE_LABELS[scope],
              accessibilityLabel: `Showing: ${SCOPE_LABELS[scope]}`,
              icon: ArrowDown2,
              onPress: () => setIsChoosingScope(true),
            }}
          />
          <QueryContent
            data={dashboard}
            error={error}
            onRetry={refetch}
            skeleton={<DashboardSkeleton />}
          >
            {(data) => (
              <>
                <WeekSummary dashboard={data} filters={filters} />
                <TasksSection dashboard={data} />
                <BackFromReviewSection filters={filters.backFromReview} />
                <ReviewsSection dashboard={data} filters={filters} />
              </>
            )}
          </QueryContent>
        </>
      )}
      <OptionSheet
        visible={isChoosingScope}
        onClose={() => setIsChoosingScope(false)}
        title="Due and overdue jobs"
        options={SCOPE_OPTIONS}
        value={scope}
        onSelect={setScope}
      />
    </Screen>
  );
}
