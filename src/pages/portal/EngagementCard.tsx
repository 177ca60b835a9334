import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { JobStatus } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Briefcase } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { JOB_STATUS_APPEARANCE } from '../../components/jobAppearance';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import type { Engagement } from '../../services/engagements';
import { spacing } from '../../theme/metrics';

const CLIENT_STATUS_WORDING: Record<JobStatus, { label: string; line: string }> = {
  notStarted: { label: 'Scheduled', line: 'It’s on our calendar.' },
  inProgress: { label: 'In progress', line: 'We’re working on it.' },
  awaitingClient: { label: 'Waiting for you', line: 'We need your answer to continue.' },
  inReview: { label: 'In review', line: 'It’s getting a second look from our team.' },
  complete: { label: 'Done', line: 'This work is finished.' },
  cancelled: { label: 'Cancelled', line: 'We’re no longer working on this.' },
};

/** At the default text size. With less, the badge goes under the texts. */
const MIN_TEXT_WIDTH = 130;

export function EngagementCard({ engagement }: { engagement: Engagement }): ReactElement {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { label, line } = CLIENT_STATUS_WORDING[engagement.status];
  const { tone } = JOB_STATUS_APPEARANCE[engagement.status];
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={Briefcase} tone={tone} />
        <View style={styles.summary}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="rowTitle">{engagement.title}</Text>
            <Text variant="secondary">Due {formatDate(engagement.dueDate, today)}</Text>
          </View>
          <Badge label={label} tone={tone} />
        </View>
      </View>
      <Text variant="secondary" color="text">
        {line}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
