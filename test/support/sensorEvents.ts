import { Platform } from 'react-native';

import type { Vector3 } from '~/lib/heading/types';

import type { FakeSensor } from './fakeSensor';

/** The test file must mock expo-sensors with createFakeSensor. */
export const sensors =
  jest.requireMock<
    Record<
      'Accelerometer' | 'DeviceMotion' | 'Gyroscope' | 'Magnetometer',
      FakeSensor
    >
  >('expo-sensors');
const { Accelerometer, DeviceMotion, Gyroscope, Magnetometer } = sensors;

export const IS_IOS = Platform.OS === 'ios';
export const rotationRateSensor = IS_IOS ? DeviceMotion : Gyroscope;
const EAST_FIELD: Vector3 = [-20, 0, -45];

// The three functions below emit events as expo-sensors' Swift and Kotlin modules build them.

export function emitAcceleration(
  timestamp: number,
  [x, y, z]: Vector3 = [0, 0, 9.81],
) {
  const oneG = IS_IOS ? -9.81 : 9.81;
  Accelerometer.emitEvent({ x: x / oneG, y: y / oneG, z: z / oneG, timestamp });
}

export function emitMagneticField(
  timestamp: number,
  [x, y, z]: Vector3 = EAST_FIELD,
) {
  Magnetometer.emitEvent({ x, y, z, timestamp });
}

export function emitRotationRate(
  timestamp: number,
  rateRadS: Vector3 = [0, 0, 0],
) {
  const [x, y, z] = rateRadS;
  const rawBiasRadS = IS_IOS ? 0.1 : 0;
  Gyroscope.emitEvent({
    x: x + rawBiasRadS,
    y: y + rawBiasRadS,
    z: z + rawBiasRadS,
    timestamp,
  });

  const [xDegS, yDegS, zDegS] = rateRadS.map(rate => (rate * 180) / Math.PI);
  DeviceMotion.emitEvent({
    rotationRate: IS_IOS
      ? { alpha: zDegS, beta: yDegS, gamma: xDegS, timestamp }
      : { alpha: xDegS, beta: yDegS, gamma: zDegS, timestamp },
  });
}

export function emitAllSensors(timestamp: number) {
  emitAcceleration(timestamp);
  emitRotationRate(timestamp);
  emitMagneticField(timestamp);
}
