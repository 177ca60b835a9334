export type MessageRouteParams = {
  Thread: { threadId: string };
  OpenRequests: undefined;
};
