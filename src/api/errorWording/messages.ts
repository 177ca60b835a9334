export const messagesWording: Record<string, string> = {
  request_closed: 'This request has already been answered or withdrawn.',
  client_thread_required: 'A request can only be sent in a client’s thread.',
  job_client_mismatch: 'That job belongs to another client.',
  invalid_member: 'Someone you chose is no longer on the team.',
};
