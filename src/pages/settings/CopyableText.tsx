import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Copy } from '../../components/icons';
import { showResultToast } from '../../components/showResultToast';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';

interface CopyableTextProps {
  /** Shown side by side, wrapping between parts. */
  parts: string[];
  clipboardText: string;
  copyLabel: string;
  /** The least width of a part. It lines the parts up in columns. */
  partWidth: `${number}%`;
}

export function CopyableText({
  parts,
  clipboardText,
  copyLabel,
  partWidth,
}: CopyableTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.parts}>
        {parts.map((part, index) => (
          <Text
            key={index}
            variant="rowTitle"
            align="center"
            tabular
            selectable
            style={[styles.part, { minWidth: partWidth }]}
          >
            {part}
          </Text>
        ))}
      </View>
      <Button
        label={copyLabel}
        variant="text"
        icon={Copy}
        onPress={() => showResultToast(setStringAsync(clipboardText), 'Copied')}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.sm },
  part: { paddingHorizontal: spacing.xs },
}));
