import { storeMessages, storeReadMark, storeRequest } from './storeResponses';
import type { SocketEventHandlers } from '../socketEventHandlers';

export const messageEventHandlers: SocketEventHandlers = {
  'message.new': storeMessages,
  'request.updated': (requests) => (dispatch) =>
    requests.forEach((request) => dispatch(storeRequest(request))),
  'thread.read': (readMarks) => (dispatch) =>
    readMarks.forEach((readMark) => dispatch(storeReadMark(readMark))),
};
