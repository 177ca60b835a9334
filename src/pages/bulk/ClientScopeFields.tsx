import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';

import { PickerField } from '../../components/form/PickerField';
import { SelectField } from '../../components/form/SelectField';
import { formatCount } from '../../domain/plural';
import { type BulkCreateValues, type ClientScope, getScopeFilters } from './bulkCreateValues';
import { ClientChecklistSheet } from './ClientChecklistSheet';

const SCOPE_OPTIONS: { value: ClientScope; label: string }[] = [
  { value: 'individual', label: 'All individuals' },
  { value: 'business', label: 'All businesses' },
  { value: 'all', label: 'All clients' },
  { value: 'chosen', label: 'Only the ones I choose' },
];

export function ClientScopeFields(): ReactElement {
  const { values, setValues, setFieldValue } = useFormikContext<BulkCreateValues>();
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  const { clientScope, markedClientIds } = values;
  const isChoosing = clientScope === 'chosen';
  const countText = formatCount(markedClientIds.length, 'client');

  return (
    <>
      <SelectField
        name="clientScope"
        label="For"
        options={SCOPE_OPTIONS}
        onChange={(scope) => void setValues({ ...values, clientScope: scope, markedClientIds: [] })}
      />
      <PickerField
        name="markedClientIds"
        label={isChoosing ? 'Clients' : 'Except'}
        valueText={markedClientIds.length > 0 ? countText : null}
        placeholder={isChoosing ? 'Choose clients' : 'No one'}
        onPress={() => setIsChecklistOpen(true)}
      />
      {isChecklistOpen && (
        <ClientChecklistSheet
          title={isChoosing ? 'Choose clients' : 'Leave out'}
          subtitle={`${countText} ${isChoosing ? 'chosen' : 'left out'}`}
          filters={getScopeFilters(clientScope)}
          markedIds={markedClientIds}
          onChange={(ids) => void setFieldValue('markedClientIds', ids)}
          onClose={() => setIsChecklistOpen(false)}
        />
      )}
    </>
  );
}
