import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/theme';
import type { PreviewRow } from './previewGroups';

export function PreviewRowCard({ row, tone }: { row: PreviewRow; tone: Tone }): ReactElement {
  return (
    <Card>
      <View accessible style={styles.texts}>
        <View style={styles.line}>
          <Text variant="rowTitle" style={styles.title}>
            {row.title}
          </Text>
          <Badge label={`Row ${row.rowNumber}`} tone={tone} />
        </View>
        <Text variant="secondary">{row.detail}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
