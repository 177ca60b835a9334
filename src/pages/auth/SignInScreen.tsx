import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { EmailField } from '../../components/form/EmailField';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useNextField } from '../../components/form/useNextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Buildings, Ticket, type Icon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { emailAddressSchema } from '../../domain/fieldRules';
import { useAppSelector } from '../../redux/hooks';
import type { EndReason } from '../../redux/sessionSlice';
import { sizes, spacing } from '../../theme/metrics';
import { enteredPasswordSchema } from './fieldRules';
import { useSignIn } from './useSignIn';

const MIN_HEIGHT_FOR_FULL_BRAND = 660;

const END_REASON_MESSAGES: Record<EndReason, string> = {
  expired: 'You’ve been signed out. Sign in again to continue.',
  accountDeleted: 'Your account was deleted, so its data was removed from this device.',
};

const signInSchema = object({ email: emailAddressSchema, password: enteredPasswordSchema });

interface LinkCardProps {
  icon: Icon;
  label: string;
  onPress(): void;
}

function LinkCard({ icon, label, onPress }: LinkCardProps): ReactElement {
  return (
    <Card label={label} onPress={onPress} style={styles.linkCard}>
      <IconTile icon={icon} />
      <Text variant="label" style={styles.linkLabel}>
        {label}
      </Text>
    </Card>
  );
}

/** On a short screen it takes one line, so that the links under the form stay in view. */
function Brand(): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_BRAND;
  return (
    <View style={isCompact ? styles.compactBrand : styles.brand}>
      <Logo size={isCompact ? sizes.touchTarget : undefined} />
      <View>
        <Text variant="number" color="heading" role="heading" align="center">
          Tickbook
        </Text>
        {!isCompact && (
          <Text variant="bodyMedium" color="textSecondary" align="center">
            Every return, close and payroll, on time.
          </Text>
        )}
      </View>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const endReason = useAppSelector((state) => state.session.endReason);
  const [passwordRef, focusPasswordProps] = useNextField();
  const { signIn, codeSheet } = useSignIn();
  const isTablet = useWindowDimensions().width > sizes.maxContentWidth;
  return (
    <Screen variant="plain" centered={isTablet} hasInlineSubmit>
      <View style={styles.form}>
        <Brand />
        {endReason && <Notice message={END_REASON_MESSAGES[endReason]} />}
        <Formik
          initialValues={{ email: '', password: '' }}
          validationSchema={signInSchema}
          onSubmit={withFormErrors(signIn)}
        >
          {({ values, submitForm }) => (
            <Card variant="summary">
              <EmailField
                name="email"
                label="Email"
                autoComplete="username"
                {...focusPasswordProps}
              />
              <View>
                <PasswordField
                  ref={passwordRef}
                  name="password"
                  label="Password"
                  purpose="current"
                  returnKeyType="go"
                  onSubmitEditing={submitForm}
                />
                <View style={styles.forgotPassword}>
                  <Button
                    label="Forgot password"
                    variant="text"
                    onPress={() => navigation.navigate('ForgotPassword', { email: values.email })}
                  />
                </View>
              </View>
              <FormError />
              <SubmitButton label="Sign in" />
            </Card>
          )}
        </Formik>
        <Columns minColumnWidth={150}>
          <LinkCard
            icon={Ticket}
            label="Accept invite"
            onPress={() => navigation.navigate('AcceptInvite')}
          />
          <LinkCard
            icon={Buildings}
            label="Create firm"
            onPress={() => navigation.navigate('CreateFirm')}
          />
        </Columns>
      </View>
      {codeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: sizes.maxFormWidth, alignSelf: 'center', gap: spacing.md },
  brand: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  forgotPassword: { alignItems: 'flex-end', marginBottom: -spacing.sm },
  linkCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  linkLabel: { flex: 1 },
});
