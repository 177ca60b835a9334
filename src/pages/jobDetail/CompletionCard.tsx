import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';

import type { Job } from '../../api/types';
import { Check } from '../../components/icons';
import { Text } from '../../components/Text';
import { countDaysBetween, formatRelativeDate, parseInstant } from '../../domain/calendarDate';
import { formatDuration } from '../../domain/duration';
import { getFirmDate } from '../../domain/firmClock';
import { formatCount } from '../../domain/plural';
import { useToday } from '../../redux/clock';
import { useFirm } from '../../redux/sessionHooks';
import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface CompletionCardProps {
  job: Job;
  completedAt: string;
}

export function CompletionCard({ job, completedAt }: CompletionCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const completionDate = getFirmDate(useFirm(), parseInstant(completedAt));
  const earlyDayCount = countDaysBetween(completionDate, job.dueDate);
  const facts = [
    formatRelativeDate(completionDate, today),
    earlyDayCount > 0 && `${formatCount(earlyDayCount, 'day')} early`,
    job.loggedMinutes > 0 && `${formatDuration(job.loggedMinutes)} logged`,
  ];

  // Reanimated skips entering animations when Reduce Motion is on.
  return (
    <Animated.View accessible entering={FadeIn.duration(200)} style={styles.card}>
      <Animated.View entering={ZoomIn.duration(320)} style={styles.mark}>
        <Check size={24} color={colors.onPrimary} />
      </Animated.View>
      <View style={styles.texts}>
        <Text variant="heading" color="success">
          All done
        </Text>
        <Text variant="secondary" color="success">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.successBackground,
  },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  texts: { flex: 1 },
}));
