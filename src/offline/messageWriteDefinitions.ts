import { markThreadRead, sendMessage } from './messages/messageWrites';
import { closeRequest, createRequest } from './messages/requestWrites';
import type { WriteDefinition } from './writeDefinition';

export const messageWriteDefinitions: WriteDefinition[] = [
  sendMessage,
  markThreadRead,
  createRequest,
  closeRequest,
];
