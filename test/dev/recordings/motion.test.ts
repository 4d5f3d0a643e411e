import { parseMotionRecording } from '~dev/recordings/motion';

const SENSOR_HEADER =
  'time_s,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z,mag_x,mag_y,mag_z';
const SENSOR_ROW = '0.02,0.1,0.2,9.8,0.01,0.02,0.03,-20,1,-45';
const HEADER = `${SENSOR_HEADER},reference_qw,reference_qx,reference_qy,reference_qz,os_qw,os_qx,os_qy,os_qz`;
const SAMPLE = {
  timestampS: 0.02,
  accelerationMps2: [0.1, 0.2, 9.8],
  rotationRateRadS: [0.01, 0.02, 0.03],
  magneticFieldUt: [-20, 1, -45],
};

it('parses a row, with w last in each attitude', () => {
  const rows = parseMotionRecording(
    `${HEADER}\n${SENSOR_ROW},0.8,0,0,0.6,0.6,0.8,0,0\n`,
  );

  expect(rows).toEqual([
    {
      sample: SAMPLE,
      referenceAttitude: [0, 0, 0.6, 0.8],
      osAttitude: [0.8, 0, 0, 0.6],
    },
  ]);
});

it('has no reference attitude where tracking was lost', () => {
  const rows = parseMotionRecording(`${HEADER}\n${SENSOR_ROW},,,,,1,0,0,0`);

  expect(rows[0]?.referenceAttitude).toBeNull();
});

it.each([
  ['no attitude columns', `${SENSOR_HEADER}\n${SENSOR_ROW}`],
  ['a byte order mark and CRLF', `\uFEFF${SENSOR_HEADER}\r\n${SENSOR_ROW}\r\n`],
  ['mixed line endings', `${SENSOR_HEADER}\n${SENSOR_ROW}\r\n\r`],
  ['semicolons', `${SENSOR_HEADER}\n${SENSOR_ROW}`.replaceAll(',', ';')],
  [
    'spaces after commas',
    `${SENSOR_HEADER}\n${SENSOR_ROW}`.replaceAll(',', ', '),
  ],
  ['empty rows', `${SENSOR_HEADER}\n\n${SENSOR_ROW}\n,,,,,,,,,\n`],
  ['upper-case column names', `${SENSOR_HEADER.toUpperCase()}\n${SENSOR_ROW}`],
])('reads a file with %s', (_variant, csvText) => {
  expect(parseMotionRecording(csvText).map(row => row.sample)).toEqual([
    SAMPLE,
  ]);
});

it('names the missing columns of a file in another format', () => {
  expect(() => parseMotionRecording('time_s,lat,lon\n0,51.5,-0.12')).toThrow(
    'Not a motion recording: the first line lacks the columns accel_x, accel_y',
  );
});

it('rejects a file without data rows', () => {
  expect(() => parseMotionRecording(HEADER)).toThrow('no data rows');
});

it.each(['', 'n/a'])('names the column and row of the value "%s"', text => {
  const csvText = `${SENSOR_HEADER}\n${SENSOR_ROW}\n${SENSOR_ROW.replace('-45', text)}`;

  expect(() => parseMotionRecording(csvText)).toThrow(
    `mag_z in data row 2 must be a number such as -1.25, received "${text}"`,
  );
});

it('rejects a row whose decimal commas shift the columns', () => {
  const csvText = `${SENSOR_HEADER}\n${SENSOR_ROW.replaceAll('.', ',')}`;

  expect(() => parseMotionRecording(csvText)).toThrow(
    'Data row 1 is malformed: Too many fields',
  );
});
