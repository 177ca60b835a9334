import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { isNotFoundError } from '../../api/apiError';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Briefcase, Lock, Messages2 } from '../../components/icons';
import { PendingScreen } from '../../components/PendingScreen';
import { RoundButton } from '../../components/RoundButton';
import { ScalePressable } from '../../components/ScalePressable';
import { Screen } from '../../components/Screen';
import { useContentInsets } from '../../components/useContentInsets';
import { useThreadMessages, type ThreadMessages } from '../../offline/messages/messageHooks';
import { useThread } from '../../offline/messages/threadHooks';
import { useMember } from '../../redux/sessionHooks';
import type { Thread } from '../../services/threads';
import { SendRequestSheet } from '../requests/SendRequestSheet';
import { useRequestSheets } from '../requests/useRequestSheets';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { MessageRouteParams } from './routeParams';
import { getAudience, type Audience } from './threadAudience';
import { useMessageScroll } from './useMessageScroll';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useReadMark } from './useReadMark';

/** Opens the job or the client that the thread belongs to. */
function SubjectButton({ thread }: { thread: Thread }): ReactElement | null {
  const navigation = useNavigation();
  const { jobId, clientId } = thread;
  if (jobId) {
    const openJob = (): void => navigation.navigate('JobDetail', { jobId });
    return <RoundButton icon={Briefcase} label="Open the job" tone="info" onPress={openJob} />;
  }
  if (!clientId) return null;
  return (
    <ScalePressable
      label="Open the client"
      onPress={() => navigation.navigate('ClientDetail', { clientId })}
    >
      <Avatar name={thread.title} />
    </ScalePressable>
  );
}

interface EmptyThreadProps {
  history: ThreadMessages;
  audience: Audience;
}

function EmptyThread({ history, audience }: EmptyThreadProps): ReactElement {
  const hasFailed = !history.isLoading && !history.savedMessages && history.error !== undefined;
  return (
    <ScrollView contentContainerStyle={useContentInsets()} keyboardShouldPersistTaps="handled">
      {history.isLoading && <ThreadSkeleton />}
      {hasFailed && <ErrorState error={history.error} onRetry={history.refetch} />}
      {!history.isLoading && !hasFailed && (
        <EmptyState
          icon={audience.type === 'team' ? Lock : Messages2}
          tone={audience.tone}
          title="No messages yet"
          message={audience.emptyMessage}
        />
      )}
    </ScrollView>
  );
}

function LoadedThread({ thread }: { thread: Thread }): ReactElement {
  const audience = getAudience(thread, useMember());
  const history = useThreadMessages(thread.id);
  const { actions, sheets } = useRequestSheets();
  const [isSendingRequest, setIsSendingRequest] = useState(false);
  const scroll = useMessageScroll();
  useReadMark(thread, history.savedMessages ?? [], scroll.isAtNewest);

  return (
    <Screen
      title={thread.title}
      subtitle={audience.subtitle}
      actions={audience.type !== 'firm' && <SubjectButton thread={thread} />}
      scrollable={false}
      footer={
        <Composer
          threadId={thread.id}
          audience={audience}
          onSend={scroll.scrollToNewest}
          onSendRequest={() => setIsSendingRequest(true)}
        />
      }
    >
      {history.messages.length === 0 ? (
        <EmptyThread history={history} audience={audience} />
      ) : (
        <MessageList
          scroll={scroll}
          history={history}
          unreadCount={thread.unreadCount}
          isInternal={audience.type === 'team'}
          requestActions={actions}
        />
      )}
      {sheets}
      <SendRequestSheet
        visible={isSendingRequest}
        thread={thread}
        onClose={() => setIsSendingRequest(false)}
      />
    </Screen>
  );
}

export function ThreadScreen({
  route,
}: StaticScreenProps<MessageRouteParams['Thread']>): ReactElement {
  const navigation = useNavigation();
  const { thread, error, refetch } = useThread(route.params.threadId);
  if (thread) return <LoadedThread key={thread.id} thread={thread} />;
  if (isNotFoundError(error)) {
    return (
      <Screen title="Thread">
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="Not found."
          message="This thread doesn’t exist, or it isn’t shared with you."
          action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <PendingScreen title="Thread" error={error} onRetry={refetch} skeleton={<ThreadSkeleton />} />
  );
}
