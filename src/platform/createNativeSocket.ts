/** React Native's constructor takes a third argument, which the DOM's type lacks. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNativeSocket(url: string, token: string): WebSocket {
  const headers = { Authorization: `Bearer ${token}` };
  return new (WebSocket as NativeWebSocket)(url, undefined, { headers });
}
