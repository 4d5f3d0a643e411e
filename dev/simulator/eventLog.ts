const MAX_EVENT_COUNT = 200;

export type EventType =
  | 'request'
  | 'haptic'
  | 'copy'
  | 'share'
  | 'shareFile'
  | 'sms'
  | 'openUrl'
  | 'openSettings';

interface SimulatorEvent {
  type: EventType;
  detail: string;
}

/** What the app asked of the world outside it: shown in the panel and asserted by tests. */
export function createEventLog() {
  let events: SimulatorEvent[] = [];
  const listeners = new Set<() => void>();

  return {
    record(type: EventType, detail = '') {
      events = [...events, { type, detail }].slice(-MAX_EVENT_COUNT);
      listeners.forEach(listener => listener());
    },

    getEvents: () => events,

    getDetails: (type: EventType) =>
      events.filter(event => event.type === type).map(event => event.detail),

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type EventLog = ReturnType<typeof createEventLog>;
