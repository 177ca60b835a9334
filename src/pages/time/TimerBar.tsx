import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Clock, Pause, Timer1 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { formatElapsedTime } from '../../domain/duration';
import type { Timer } from '../../domain/timer';
import { describeJob } from '../../offline/jobs/defineJobWrite';
import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { StopIcon } from './StopIcon';
import { TimerSheet } from './TimerSheet';
import { useElapsedSeconds, useTimer } from './useTimer';

function ElapsedTime({ timer }: { timer: Timer }): ReactElement {
  return (
    <Text variant="button" color="accentText" tabular maxFontSizeMultiplier={1.3}>
      {formatElapsedTime(useElapsedSeconds(timer))}
    </Text>
  );
}

export function TimerBar(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { timer, stop } = useTimer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (timer === null) return null;
  const isRunning = timer.runningSinceMs !== null;
  const StateIcon = isRunning ? Timer1 : Pause;

  return (
    <View style={styles.bar}>
      <ScalePressable
        label={`Timer on ${describeJob(timer.job)}`}
        onPress={() => navigation.navigate('JobDetail', { jobId: timer.job.id })}
        style={styles.summary}
      >
        <StateIcon size={20} color={colors.accentText} />
        <ElapsedTime timer={timer} />
        <Text
          variant="secondary"
          color="text"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {timer.job.clientName ?? timer.job.title}
        </Text>
      </ScalePressable>
      <Button
        label={isRunning ? 'Stop' : 'Log'}
        accessibilityLabel={isRunning ? 'Stop timer' : 'Log timer'}
        size="small"
        icon={isRunning ? StopIcon : Clock}
        onPress={() => {
          stop();
          setIsSheetVisible(true);
        }}
      />
      {isSheetVisible && <TimerSheet onClose={() => setIsSheetVisible(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accentBackground,
    boxShadow: colors.floatingShadow,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  name: { flex: 1 },
}));
