import { z } from 'zod';

import { COORDINATE_FORMATS, NORTH_REFERENCES } from '~/lib/geo/types';

export const THEME_NAMES = ['classic', 'dark', 'nightRed'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial', 'nautical'] as const;
export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const MAP_TYPES = [
  'standard',
  'satellite',
  'hybrid',
  'terrain',
] as const;
export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;
export const STAMP_FIELDS = [
  'placeName',
  'coordinates',
  'altitude',
  'heading',
  'elevation',
  'localTime',
  'gmt',
  'project',
] as const;

export const DEFAULT_GEOCODER_URL = 'https://nominatim.openstreetmap.org';

export const geocoderUrlSchema = z.url({ protocol: /^https$/ });

const stampFieldsSchema = z
  .array(z.unknown())
  .transform(fields => STAMP_FIELDS.filter(field => fields.includes(field)));

/** Each `catch` is the field's default, so one invalid stored value does not affect the others. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES).catch('classic'),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  tempUnit: z.enum(TEMPERATURE_UNITS).catch('C'),
  north: z.enum(NORTH_REFERENCES).catch('magnetic'),
  coordFormat: z.enum(COORDINATE_FORMATS).catch('DD'),
  showSunMoon: z.boolean().catch(true),
  gyroscopeAssist: z.boolean().catch(true),
  stampFields: stampFieldsSchema.catch([...STAMP_FIELDS]),
  mapType: z.enum(MAP_TYPES).catch('standard'),
  geocoderUrl: geocoderUrlSchema.catch(DEFAULT_GEOCODER_URL),
  /** null follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  projectName: z.string().min(1).nullable().catch(null),
  reportAuthor: z.string().catch(''),
  updatedAt: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = Settings['theme'];
export type UnitSystem = Settings['units'];
export type TemperatureUnit = Settings['tempUnit'];
export type MapType = Settings['mapType'];
export type StampField = (typeof STAMP_FIELDS)[number];
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
