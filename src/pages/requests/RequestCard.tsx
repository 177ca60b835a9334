import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { LinkedText } from '../../components/LinkedText';
import { Text } from '../../components/Text';
import { formatShortTimestamp } from '../../domain/calendarDate';
import { useLocalToday } from '../../redux/clock';
import type { ClientRequest } from '../../services/requests';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';
import { RequestBadge } from './RequestBadge';
import { RequestButtons } from './RequestButtons';
import type { RequestActions } from './useRequestSheets';

interface RequestCardProps {
  request: ClientRequest;
  actions: RequestActions;
}

export function RequestCard({ request, actions }: RequestCardProps): ReactElement {
  const styles = useStyles();
  const localToday = useLocalToday();
  const { question, answer, answeredAt, answeredByPhone, jobTitle } = request;
  const answererName = request.answeredByName ?? request.clientName;
  return (
    <Card>
      <View style={styles.header}>
        <RequestBadge request={request} />
        <Text variant="caption">Request · {request.authorName}</Text>
      </View>
      <View style={styles.question}>
        <Text
          variant="rowTitle"
          color={request.state === 'withdrawn' ? 'textSecondary' : 'text'}
          selectable
        >
          <LinkedText text={question} />
        </Text>
        {jobTitle !== null && <Text variant="caption">For {jobTitle}</Text>}
      </View>
      {answeredAt !== null && (
        <View style={styles.answer}>
          <Text selectable>
            <LinkedText text={answer ?? ''} />
          </Text>
          <Text variant="caption">
            {answeredByPhone ? `By phone, noted by ${answererName}` : answererName} ·{' '}
            {formatShortTimestamp(answeredAt, localToday)}
          </Text>
        </View>
      )}
      <RequestButtons request={request} actions={actions} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  question: { gap: 2 },
  answer: { gap: 2, padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.input },
}));
