import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BareTextInput } from '../../components/BareTextInput';
import { Chip } from '../../components/Chip';
import { useDurationField } from '../../components/form/useDurationField';
import { Add, Minus } from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { formatDuration } from '../../domain/duration';
import { formatCount } from '../../domain/plural';
import { makeStyles } from '../../theme/makeStyles';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { MAX_ENTRY_MINUTES } from './timeEntryForm';

const STEP_MINUTES = 15;
const PRESET_MINUTES = [15, 30, 60, 90, 120];
const COMPACT_PRESET_MINUTES = [15, 30, 60, 120];

/** The entry's `minutes`: typed, stepped to the next quarter hour, or picked from presets. */
export function MinutesField(): ReactElement {
  const styles = useStyles();
  const { minutes, error, setMinutes, inputProps } = useDurationField('minutes');
  const presets = useIsCompact() ? COMPACT_PRESET_MINUTES : PRESET_MINUTES;
  const shownMinutes = minutes || 0;
  const stepCount = shownMinutes / STEP_MINUTES;

  return (
    <View style={styles.field}>
      <View>
        <View style={styles.stepper}>
          <RoundButton
            icon={Minus}
            label="Less time"
            variant="filled"
            disabled={stepCount <= 1}
            onPress={() => setMinutes((Math.ceil(stepCount) - 1) * STEP_MINUTES)}
          />
          <BareTextInput
            {...inputProps}
            label="Time worked"
            placeholder="0m"
            selectTextOnFocus
            maxFontSizeMultiplier={1}
            style={styles.input}
          />
          <RoundButton
            icon={Add}
            label="More time"
            variant="filled"
            disabled={shownMinutes >= MAX_ENTRY_MINUTES}
            onPress={() => setMinutes((Math.floor(stepCount) + 1) * STEP_MINUTES)}
          />
        </View>
        {error ? (
          <Text variant="secondary" color="danger" align="center" role="alert">
            {error}
          </Text>
        ) : (
          <Text variant="secondary" align="center">
            {formatCount(shownMinutes, 'minute')}
          </Text>
        )}
      </View>
      <View style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatDuration(preset)}
            variant="filled"
            selected={preset === minutes}
            onPress={() => setMinutes(preset)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  input: {
    ...typography.display,
    maxWidth: 200,
    textAlign: 'center',
    color: colors.heading,
  },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
}));
