import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DocumentUpload } from '../../../components/icons';
import { ListCell } from '../../../components/ListCell';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useContentInsets } from '../../../components/useContentInsets';
import { formatNumber } from '../../../domain/number';
import { formatCount } from '../../../domain/plural';
import type { ImportResult } from '../../../services/clientImport';
import { spacing } from '../../../theme/metrics';
import { ImportFooter } from './ImportFooter';
import { buildPreviewGroups, type PreviewGroup } from './previewGroups';
import { PreviewRowCard } from './PreviewRowCard';
import type { ImportDraft, ImportFlow } from './useImportFlow';

function PreviewNotice({
  preview: { createdCount, errorCount },
}: {
  preview: ImportResult;
}): ReactElement | null {
  if (errorCount > 0) {
    const title = `${formatCount(errorCount, 'row')} can’t be imported`;
    return (
      <Notice
        tone="danger"
        title={title}
        message="Correct the file and import it again, now or later. No client is added twice."
      />
    );
  }
  return createdCount === 0 ? (
    <Notice title="Nothing new" message="Everyone in this file is already one of your clients." />
  ) : null;
}

function PreviewList({
  group,
  preview,
}: {
  group: PreviewGroup;
  preview: ImportResult;
}): ReactElement {
  const contentInsets = useContentInsets();
  const unlistedCount = group.rowCount - group.rows.length;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={group.rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PreviewRowCard row={item} tone={group.tone} />
        </View>
      )}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={
        <View style={styles.header}>
          <PreviewNotice preview={preview} />
        </View>
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="secondary" align="center">
            And {formatCount(unlistedCount, 'more row')}
          </Text>
        ) : null
      }
    />
  );
}

export function PreviewStep({
  flow,
  draft,
}: {
  flow: ImportFlow;
  draft: ImportDraft;
}): ReactElement {
  const { preview } = draft;
  const groups = buildPreviewGroups(preview);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedGroup = groups.find(({ label }) => label === selectedLabel) ?? groups[0];
  // Back returns to the columns, and waits while the import runs.
  usePreventRemove(true, () => {
    if (!flow.isBusy) flow.returnToColumns(draft);
  });

  return (
    <Screen
      title="Preview"
      subtitle="Step 3 of 3 · Nothing is added yet"
      scrollable={false}
      toolbar={
        <ChipRow>
          {groups.map((group) => (
            <Chip
              key={group.label}
              label={`${group.label} ${formatNumber(group.rowCount)}`}
              selected={group === selectedGroup}
              onPress={() => setSelectedLabel(group.label)}
            />
          ))}
        </ChipRow>
      }
      footer={
        preview.createdCount > 0 ? (
          <ImportFooter
            flow={flow}
            label={`Import ${formatCount(preview.createdCount, 'client')}`}
            onPress={() => flow.importClients(draft)}
          />
        ) : (
          <ImportFooter
            flow={flow}
            label="Choose another file"
            icon={DocumentUpload}
            onPress={flow.chooseFile}
          />
        )
      }
    >
      {selectedGroup && (
        <PreviewList key={selectedGroup.label} group={selectedGroup} preview={preview} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  cell: { paddingBottom: spacing.sm },
});
