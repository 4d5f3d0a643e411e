import { parseTrackRecording } from '~dev/recordings/track';

const HEADER =
  'time_s,latitude_deg,longitude_deg,accuracy_m,altitude_m,speed_m_s,course_deg';

describe('parseTrackRecording', () => {
  it('reads every column', () => {
    expect(
      parseTrackRecording(`${HEADER}\n0,51.5,-0.12,4.1,-4,0,230.5\n`),
    ).toEqual([
      {
        time: 0,
        lat: 51.5,
        lon: -0.12,
        accuracyM: 4.1,
        altM: -4,
        speedMs: 0,
        courseDeg: 230.5,
      },
    ]);
  });

  it('reads empty cells as absent values and an accuracy of 5 m', () => {
    expect(parseTrackRecording(`${HEADER}\n0,51.5,-0.12,,,,`)).toMatchObject([
      { accuracyM: 5, altM: null, speedMs: null, courseDeg: null },
    ]);
  });

  it('counts milliseconds from the first fix', () => {
    const fixes = parseTrackRecording(
      'time_s,latitude_deg,longitude_deg\n10,1,2\n10.302,1,2',
    );

    expect(fixes.map(fix => fix.time)).toEqual([0, 302]);
  });

  it('reads a file with a byte-order mark and CRLF line endings', () => {
    expect(
      parseTrackRecording(`\uFEFF${HEADER}\r\n0,1,2,3,4,5,6\r\n\r\n`),
    ).toMatchObject([{ time: 0, courseDeg: 6 }]);
  });

  it('names the columns that another format lacks', () => {
    expect(() => parseTrackRecording('time_s,x,y\n0,1,2')).toThrow(
      'Not a track recording: the header lacks latitude_deg, longitude_deg',
    );
  });

  it.each(['north', ''])(
    'names the row and column of the latitude "%s"',
    text => {
      expect(() =>
        parseTrackRecording(`${HEADER}\n0,1,2,,,,\n1,${text},2,,,,`),
      ).toThrow(
        `latitude_deg in track row 2 must be a number, received "${text}"`,
      );
    },
  );

  it('rejects a file without rows', () => {
    expect(() => parseTrackRecording(HEADER)).toThrow(
      'The track recording has no rows',
    );
  });
});
