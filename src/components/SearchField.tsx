import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { BareTextInput } from './BareTextInput';
import { CloseCircle, SearchNormal1 } from './icons';
import { InputButton } from './InputButton';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the field's accessibility label. */
  placeholder: string;
  variant?: 'surface' | 'filled';
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField({
  variant = 'surface',
  onChangeText,
  ...props
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, styles[variant]]}>
      <SearchNormal1 size={18} color={colors.textSecondary} />
      <BareTextInput
        {...props}
        onChangeText={onChangeText}
        label={props.placeholder}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {props.value !== '' && (
        <InputButton icon={CloseCircle} label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.input },
  input: { alignSelf: 'stretch', paddingVertical: spacing.sm },
}));
