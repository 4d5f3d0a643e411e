import { z } from 'zod';

const flag = (defaultValue: boolean) =>
  z.union([z.boolean(), z.stringbool()]).default(defaultValue);
const number = (defaultValue: number) =>
  z.coerce.number().default(defaultValue);

/** With 'prompt' the simulated user allows the request, and with 'denied' refuses it. */
const permission = z
  .enum(['granted', 'prompt', 'denied', 'blocked'])
  .default('granted');

const serverBehaviour = z
  .enum(['normal', 'slow', 'timeout', 'error', 'rateLimited', 'captivePortal'])
  .default('normal');

/** The simulated phone and its surroundings. Each field is also a URL parameter of the preview. */
export const simulatorStateSchema = z.object({
  // Pose. The heading is magnetic; pitch 90 is upright.
  headingDeg: number(90),
  pitchDeg: number(0),
  rollDeg: number(0),
  turnRateDegS: number(0),

  // Sensors
  interferenceUt: number(0),
  hasSensorNoise: flag(false),
  needsCalibration: flag(false),
  hasMagnetometer: flag(true),
  hasGyroscope: flag(true),
  hasBarometer: flag(true),
  pressureHpa: number(1009.8),

  // Location. A speed above zero moves the position along the true course.
  lat: number(51.5),
  lon: number(-0.12),
  altM: number(128),
  accuracyM: number(4),
  speedMs: number(0),
  courseDeg: number(92),
  hasGpsSignal: flag(true),
  locationPermission: permission,
  isLocationPrecise: flag(true),
  isLocationEnabled: flag(true),

  // Camera and storage
  hasCamera: flag(true),
  cameraPermission: permission,
  cameraMaxZoom: number(8),
  mediaLibraryPermission: permission,
  isDiskFull: flag(false),
  isStorageReadable: flag(true),

  // Network and sharing
  isOnline: flag(true),
  weatherServer: serverBehaviour,
  geocoderServer: serverBehaviour,
  mapProvider: z.enum(['google', 'apple', 'none']).default('google'),
  hasSms: flag(true),

  // System
  /** A change restarts the app and keeps its storage. */
  launchCount: number(1),
  isForeground: flag(true),
  /** The clock runs on from this ISO 8601 time; empty follows the computer's clock. */
  time: z.union([z.literal(''), z.iso.datetime({ offset: true })]).default(''),
  timeZone: z.string().default('Europe/London'),
  fontScale: number(1),
  deviceLanguage: z.string().default('en'),
  deviceRegion: z.string().default('GB'),
});

export type SimulatorState = z.infer<typeof simulatorStateSchema>;

export interface Simulator {
  getState(): SimulatorState;
  setState(changes: Partial<SimulatorState>): void;
  subscribe(onChange: () => void): () => void;
  getListenerCount(): number;
}

export function createSimulator(
  initialState: Partial<SimulatorState> = {},
): Simulator {
  let state = simulatorStateSchema.parse(initialState);
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach(listener => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    getListenerCount: () => listeners.size,
  };
}

/** Reports one field's present value, then every change of it. */
export function watchField<Field extends keyof SimulatorState>(
  simulator: Simulator,
  field: Field,
  onChange: (value: SimulatorState[Field]) => void,
): () => void {
  let value = simulator.getState()[field];
  onChange(value);

  return simulator.subscribe(() => {
    if (simulator.getState()[field] === value) return;
    value = simulator.getState()[field];
    onChange(value);
  });
}
