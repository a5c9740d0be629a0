/** A PushChannel that stands in for a remote one: it has a token, and emits what a test tells it. */
export function createScriptedChannel(token) {
  const handlers = new Set();
  return {
    register: async () => token,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: message => handlers.forEach(handler => handler(message)),
  };
}
