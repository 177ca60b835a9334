import type { StaticScreenProps } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import type { Client } from '../../api/types';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormFooter } from '../../components/form/FormFooter';
import { withFormErrors } from '../../components/form/withFormErrors';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { pickChangedFields } from '../../domain/changedFields';
import { useClient } from '../../offline/clients/clientHooks';
import { updateClient } from '../../offline/clients/clientWrites';
import { useFormWrite } from '../../offline/useWrite';
import { ClientContactFields, ClientIdentityFields } from './ClientFields';
import {
  clientFormSchema,
  type ClientFormValues,
  createClientFormValues,
  toClientDetails,
} from './clientFormValues';
import type { ClientRouteParams } from './routeParams';
import { useCreateClient } from './useCreateClient';
import { YearEndNotice } from './YearEndNotice';

function ClientForm({ client }: { client?: Client }): ReactElement {
  const { closeScreen, replaceScreen } = useScreenExit();
  const createClient = useCreateClient();
  const saveChanges = useFormWrite(updateClient);
  // Fixed when the form opens, so that a colleague's later edit is not sent back as a change.
  const [initialValues] = useState(() => createClientFormValues(client));

  async function saveClient(values: ClientFormValues): Promise<void> {
    if (client === undefined) {
      const { id } = await createClient(values);
      showToast('Client added');
      replaceScreen('ClientDetail', { clientId: id });
      return;
    }
    const changes = pickChangedFields(toClientDetails(values), toClientDetails(initialValues));
    if (Object.keys(changes).length > 0) {
      await saveChanges({ client, changes });
      showToast('Client updated');
    }
    closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={clientFormSchema}
      onSubmit={withFormErrors(saveClient)}
    >
      <Screen
        title={client ? 'Edit client' : 'New client'}
        footer={<FormFooter label={client ? 'Save client' : 'Add client'} />}
      >
        <Card variant="summary">
          <ClientIdentityFields autoFocus={client === undefined} />
          {client && client.openJobCount > 0 && <YearEndNotice />}
        </Card>
        <Card variant="summary">
          <ClientContactFields />
        </Card>
        <DiscardGuard />
      </Screen>
    </Formik>
  );
}

export function ClientEditorScreen({
  route,
}: StaticScreenProps<ClientRouteParams['ClientEditor']>): ReactElement {
  const clientId = route.params?.clientId;
  const { client, error, refetch } = useClient(clientId);
  if (client || clientId === undefined) return <ClientForm client={client} />;
  return <PendingScreen title="Edit client" error={error} onRetry={refetch} />;
}
