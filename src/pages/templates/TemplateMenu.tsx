import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { describeError } from '../../api/errorWording';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Copy, More, People, Trash } from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { formatCount } from '../../domain/plural';
import { useOfflineReason } from '../../redux/connectivitySlice';
import type { Template } from '../../services/templates';

interface TemplateMenuProps {
  template: Template;
  hasUnsavedChanges: boolean;
  /** Rejects with the server's error. */
  onDelete(): Promise<void>;
}

export function TemplateMenu({
  template,
  hasUnsavedChanges,
  onDelete,
}: TemplateMenuProps): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const offlineReason = useOfflineReason('delete a template');
  const unsavedReason = hasUnsavedChanges ? 'Save your changes first.' : undefined;

  function closeSheet(): void {
    setOpenSheet(null);
    setErrorMessage(undefined);
  }

  async function deleteTemplate(): Promise<void> {
    try {
      await onDelete();
    } catch (error) {
      setErrorMessage(describeError(error));
      return;
    }
    showToast('Template deleted');
    closeScreen();
  }

  return (
    <>
      <RoundButton icon={More} label="Template options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={template.name}
        actions={[
          {
            label: 'Apply to clients',
            description: 'Create this job for many clients at once',
            icon: People,
            disabledReason: unsavedReason,
            onPress: () => navigation.navigate('BulkCreateJobs', { templateId: template.id }),
          },
          {
            label: 'Duplicate',
            description: 'Start a new template from this one',
            icon: Copy,
            disabledReason: unsavedReason,
            onPress: () =>
              navigation.dispatch(
                StackActions.replace('TemplateEditor', { templateId: template.id, isCopy: true }),
              ),
          },
          {
            label: 'Delete template',
            icon: Trash,
            destructive: true,
            disabledReason: offlineReason,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete ${template.name}?`}
        message={`The template and its ${formatCount(template.steps.length, 'step')} will be lost. Jobs and recurring jobs made from it keep their steps.`}
        confirmLabel="Delete template"
        destructive
        errorMessage={errorMessage}
        disabledReason={offlineReason}
        onConfirm={deleteTemplate}
      />
    </>
  );
}
