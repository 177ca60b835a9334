import { MessagesScreen } from '../../pages/messages/MessagesScreen';
import { ThreadScreen } from '../../pages/messages/ThreadScreen';
import { OpenRequestsScreen } from '../../pages/requests/OpenRequestsScreen';
import type { AreaScreens } from '../types';

export const messagesScreens: AreaScreens = {
  tabs: { Messages: MessagesScreen },
  staff: { Thread: ThreadScreen, OpenRequests: OpenRequestsScreen },
  client: { Thread: ThreadScreen },
};
