import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { radii } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  value: number;
  tone?: Tone;
}

/** Hidden from screen readers, so the text beside it must give the value. */
export function ProgressBar({ value, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View aria-hidden style={styles.track}>
      {value > 0 && (
        <View
          style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].graphic }]}
        />
      )}
    </View>
  );
}

const BAR_HEIGHT = 8;

const useStyles = makeStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.input },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
}));
