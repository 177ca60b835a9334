import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormFooter } from '../../components/form/FormFooter';
import { SwitchField } from '../../components/form/SwitchField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { pickChangedFields } from '../../domain/changedFields';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useFirm, useMember } from '../../redux/sessionHooks';
import { useUpdateFirmMutation } from '../../services/firm';
import { spacing } from '../../theme/metrics';
import { FirmFields, firmSchema } from '../auth/FirmFields';

export function FirmDetailsScreen(): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const member = useMember();
  const { name, timeZone, requireTwoStep } = useFirm();
  const [initialValues] = useState({ name, timeZone, requireTwoStep });
  const [updateFirm] = useUpdateFirmMutation();
  const offlineReason = useOfflineReason('change the firm’s details');

  async function saveFirm(values: typeof initialValues): Promise<void> {
    await updateFirm(pickChangedFields(values, initialValues)).unwrap();
    showToast('Firm details saved');
    closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={firmSchema}
      onSubmit={withFormErrors(saveFirm, navigation.isFocused)}
    >
      {({ values }) => (
        <Screen
          title="Firm details"
          footer={<FormFooter label="Save" disabledReason={offlineReason} />}
        >
          <FirmFields />
          <SectionHeader title="Security" />
          <Card variant="summary" style={styles.card}>
            <SwitchField
              name="requireTwoStep"
              label="Require two-step sign-in"
              hint="Staff and admins must set it up before they can carry on. The FTC Safeguards Rule asks this of tax preparers."
            />
            {values.requireTwoStep && !member.twoStepEnabled && (
              <Notice
                message="Turn on two-step sign-in for yourself first."
                action={{ label: 'Set up', onPress: () => navigation.navigate('TwoStep') }}
              />
            )}
          </Card>
          <DiscardGuard />
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
