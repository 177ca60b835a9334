import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { TickCircle } from '../icons';
import { Text } from '../Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

interface FieldTexts {
  label: string;
  hint?: string;
  hintTone?: 'success';
}

/** The props that every Formik-bound field takes. */
export interface FormFieldProps extends FieldTexts {
  name: string;
}

interface FieldProps extends FieldTexts {
  /** Replaces `hint`. */
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useErrorAnnouncement(message);
  return (
    <Text variant="caption" color="danger" role="alert" aria-live="polite" style={styles.note}>
      {message}
    </Text>
  );
}

export function Field({ label, hint, hintTone, error, children }: FieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="fieldLabel">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <View style={styles.note}>
          {hintTone && <TickCircle size={14} color={colors.success} variant="Bold" />}
          <Text variant="caption" color={hintTone} style={styles.hint}>
            {hint}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  hint: { flex: 1 },
});
