import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { JobStatus } from '../../api/types';
import { Card } from '../../components/Card';
import { JOB_STATUS_APPEARANCE } from '../../components/jobAppearance';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { formatNumber } from '../../domain/number';
import { formatCount } from '../../domain/plural';
import type { JobReport } from '../../services/reports';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { DonutChart } from './DonutChart';

const MIN_LEGEND_WIDTH = 164;

export function StatusCard({ rows }: { rows: JobReport['byStatus'] }): ReactElement {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const totalCount = rows.reduce((total, row) => total + row.count, 0);
  const shownRows = rows.filter((row) => row.status !== 'cancelled' || row.count > 0);

  // Cancelled shares its tone with Not started, and the chart has to tell them apart.
  const getColor = (status: JobStatus): string =>
    status === 'cancelled' ? colors.text : tones[JOB_STATUS_APPEARANCE[status].tone].graphic;

  return (
    <Card variant="summary" style={styles.card}>
      <Text variant="rowTitle" role="heading">
        Jobs by status
      </Text>
      <View style={styles.content}>
        <DonutChart
          segments={rows.map(({ status, count }) => ({
            key: status,
            value: count,
            color: getColor(status),
          }))}
        >
          <Text variant={totalCount < 10_000 ? 'tabTitle' : 'title'} maxFontSizeMultiplier={1}>
            {formatNumber(totalCount)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {totalCount === 1 ? 'job' : 'jobs'}
          </Text>
        </DonutChart>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {shownRows.map(({ status, count }, index) => {
            const { label } = JOB_STATUS_APPEARANCE[status];
            return (
              <ScalePressable
                key={status}
                label={`${label}, ${formatCount(count, 'job')}`}
                onPress={() =>
                  navigation.navigate('FilteredJobs', {
                    title: label,
                    filters: { status: [status] },
                  })
                }
                style={[styles.cell, index % 2 === 0 ? styles.leftCell : styles.rightCell]}
              >
                <View style={styles.count}>
                  <View style={[styles.dot, { backgroundColor: getColor(status) }]} />
                  <Text variant="heading" tabular>
                    {formatNumber(count)}
                  </Text>
                </View>
                <Text variant="caption">{label}</Text>
              </ScalePressable>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  // Two columns, because six rows of touch-target height would be twice as tall as the chart.
  legend: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minHeight: sizes.touchTarget + spacing.xs, justifyContent: 'center' },
  // The left column holds the longest label.
  leftCell: { width: '57%' },
  rightCell: { width: '43%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
