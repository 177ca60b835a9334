import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikContext } from 'formik';
import { type ReactElement, use, useState } from 'react';

import { DiscardSheet } from '../DiscardSheet';

interface DiscardGuardProps {
  /** Defaults to whether the enclosing form is edited and not being submitted. */
  hasUnsavedChanges?: boolean;
}

/** Asks for confirmation before the user leaves a screen with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const formik = use(FormikContext);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges ?? (formik.dirty && !formik.isSubmitting), ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    <DiscardSheet
      visible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
