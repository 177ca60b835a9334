import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Layer, Repeat, TickCircle } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatNumber } from '../../domain/number';
import { formatCount } from '../../domain/plural';
import type { BulkResult } from '../../services/bulk';
import { spacing } from '../../theme/metrics';
import { groupByReason, type SkipGroup } from './skipReasons';

interface BulkSummaryProps {
  result: BulkResult;
  /** What happens to the jobs, such as "created". */
  outcome: string;
  /** False for the count of a dry run. */
  isApplied: boolean;
}

const COLLAPSED_NAME_COUNT = 3;

function SkippedNames({ reason, names }: SkipGroup): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT);
  const countText = formatNumber(names.length);
  return (
    <>
      <Divider />
      <View style={styles.group}>
        <View style={styles.row}>
          <Text variant="label" style={styles.texts}>
            {reason}
          </Text>
          <Badge label={`${countText} skipped`} />
        </View>
        <Text variant="secondary">{visibleNames.join('\n')}</Text>
        {visibleNames.length < names.length && (
          <View style={styles.row}>
            <Button
              label={`Show all ${countText}`}
              variant="text"
              size="small"
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </View>
    </>
  );
}

export function BulkSummary({ result, outcome, isApplied }: BulkSummaryProps): ReactElement {
  const tone = isApplied ? 'success' : 'accent';
  return (
    <View style={styles.summary}>
      <View accessible aria-live="polite" style={styles.row}>
        <IconTile
          icon={isApplied ? TickCircle : Layer}
          tone={result.jobCount === 0 ? 'neutral' : tone}
        />
        <View style={styles.texts}>
          <Text variant="heading" tabular>
            {formatCount(result.jobCount, 'job')} {isApplied ? outcome : `will be ${outcome}`}
          </Text>
          {result.skipped.length === 0 && result.jobCount > 0 && (
            <Text variant="secondary">None skipped</Text>
          )}
        </View>
      </View>
      {result.scheduleCount > 0 && (
        <View accessible style={styles.row}>
          <IconTile icon={Repeat} tone={tone} />
          <View style={styles.texts}>
            <Text variant="heading" tabular>
              {formatCount(result.scheduleCount, 'recurring job')} too
            </Text>
            <Text variant="secondary">Future jobs go to the same person</Text>
          </View>
        </View>
      )}
      {result.selfReviewCount > 0 && (
        <Notice
          message={`One person ${isApplied ? 'now prepares and reviews' : 'will both prepare and review'} ${formatCount(result.selfReviewCount, 'job')}.`}
        />
      )}
      {groupByReason(result.skipped).map((group) => (
        <SkippedNames key={group.reason} {...group} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  group: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
