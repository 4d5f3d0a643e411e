import {
  simulatorStateSchema,
  type SimulatorState,
} from '~dev/simulator/state';

export interface Control {
  field: keyof SimulatorState;
  label: string;
  range?: [min: number, max: number, step: number];
  options?: readonly string[];
}

const { shape } = simulatorStateSchema;
const PERMISSIONS = shape.locationPermission.unwrap().options;
const SERVER_BEHAVIOURS = shape.weatherServer.unwrap().options;

export const CONTROL_GROUPS: Record<string, Control[]> = {
  'Turn and tilt': [
    { field: 'headingDeg', label: 'Magnetic heading (°)', range: [0, 359, 1] },
    { field: 'pitchDeg', label: 'Pitch (°)', range: [-90, 180, 1] },
    { field: 'rollDeg', label: 'Roll (°)', range: [-90, 90, 1] },
    { field: 'turnRateDegS', label: 'Keep turning (°/s)', range: [-90, 90, 5] },
  ],
  Sensors: [
    { field: 'interferenceUt', label: 'Interference (µT)', range: [0, 100, 5] },
    { field: 'pressureHpa', label: 'Pressure (hPa)' },
    { field: 'hasSensorNoise', label: 'Noise' },
    { field: 'needsCalibration', label: 'Low accuracy' },
    { field: 'hasMagnetometer', label: 'Magnetometer' },
    { field: 'hasGyroscope', label: 'Gyroscope' },
    { field: 'hasBarometer', label: 'Barometer' },
  ],
  'Walk a route': [
    { field: 'speedMs', label: 'Speed (m/s)', range: [0, 30, 0.1] },
    { field: 'courseDeg', label: 'True course (°)', range: [0, 359, 1] },
    { field: 'lat', label: 'Latitude' },
    { field: 'lon', label: 'Longitude' },
    { field: 'altM', label: 'Altitude (m)' },
    { field: 'accuracyM', label: 'Accuracy (m)' },
    { field: 'hasGpsSignal', label: 'GPS signal' },
  ],
  Permissions: [
    { field: 'locationPermission', label: 'Location', options: PERMISSIONS },
    { field: 'isLocationPrecise', label: 'Precise location' },
    { field: 'isLocationEnabled', label: 'Location services' },
    { field: 'cameraPermission', label: 'Camera', options: PERMISSIONS },
    {
      field: 'mediaLibraryPermission',
      label: 'Photo library',
      options: PERMISSIONS,
    },
  ],
  Network: [
    { field: 'isOnline', label: 'Online' },
    {
      field: 'weatherServer',
      label: 'Weather server',
      options: SERVER_BEHAVIOURS,
    },
    {
      field: 'geocoderServer',
      label: 'Search server',
      options: SERVER_BEHAVIOURS,
    },
    {
      field: 'mapProvider',
      label: 'Map provider',
      options: shape.mapProvider.unwrap().options,
    },
    { field: 'hasSms', label: 'SMS' },
  ],
  Device: [
    { field: 'isForeground', label: 'App in the foreground' },
    { field: 'time', label: 'Clock (2027-06-12T13:32:00Z)' },
    {
      field: 'timeZone',
      label: 'Time zone',
      options: Intl.supportedValuesOf('timeZone'),
    },
    { field: 'deviceLanguage', label: 'Language (after a restart)' },
    { field: 'fontScale', label: 'Text size', range: [1, 2, 0.1] },
    { field: 'hasCamera', label: 'Camera present' },
    { field: 'cameraMaxZoom', label: 'Camera’s maximum zoom' },
    { field: 'isDiskFull', label: 'Disk full' },
    { field: 'isStorageReadable', label: 'Storage readable' },
  ],
};
