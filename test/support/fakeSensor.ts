/** An expo-sensors sensor whose events the test emits. */
export function createFakeSensor() {
  const listeners = new Set<(event: object) => void>();

  return {
    isAvailableAsync: jest.fn(() => Promise.resolve(true)),
    setUpdateInterval: jest.fn(),
    addListener(listener: (event: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getListenerCount: () => listeners.size,
    removeAllListeners: () => listeners.clear(),
    emitEvent: (event: object) =>
      listeners.forEach(listener => listener(event)),
  };
}

export type FakeSensor = ReturnType<typeof createFakeSensor>;
