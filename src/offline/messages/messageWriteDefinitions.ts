import { markThreadRead, sendMessage } from './messageWrites';
import { closeRequest, createRequest } from './requestWrites';
import type { WriteDefinition } from '../writeDefinition';

export const messageWriteDefinitions: WriteDefinition[] = [
  sendMessage,
  markThreadRead,
  createRequest,
  closeRequest,
];
