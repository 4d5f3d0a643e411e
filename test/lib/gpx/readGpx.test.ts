import { readGpx } from '~/lib/gpx/readGpx';
import {
  createGpx,
  createTrackXml,
  createWaypointXml,
} from '~test/support/gpx';

const CAR = { name: 'Car', note: '', position: { lat: 47.6, lon: -122.33 } };
const CAR_XML = createWaypointXml('Car');

const readText = (text: string) => readGpx(Buffer.from(text));
const readContent = (content: string) => readText(createGpx(content));

async function readWaypoints(content: string) {
  return (await readContent(content)).waypoints;
}

async function readChildren(children: string) {
  const [waypoint] = await readWaypoints(
    `<wpt lat="47.6" lon="-122.33">${children}</wpt>`,
  );
  return waypoint;
}

describe('documents', () => {
  it('reads GPX 1.0', async () => {
    const { waypoints } = await readText(
      `<gpx version='1.0' xmlns='http://www.topografix.com/GPX/1/0'><name>Trip</name><bounds minlat='1'/>${CAR_XML}</gpx>`,
    );

    expect(waypoints).toMatchObject([CAR]);
  });

  it('reads elements with a namespace prefix', async () => {
    const { waypoints } = await readText(
      '<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1"><g:wpt lon="-122.33"\r\n lat="47.6"><g:name>Car</g:name></g:wpt ></g:gpx>',
    );

    expect(waypoints).toMatchObject([CAR]);
  });

  it('ignores a name inside extensions', async () => {
    expect(
      await readChildren(
        '<name>Car</name><extensions><osmand:name>Other</osmand:name></extensions>',
      ),
    ).toMatchObject(CAR);
  });

  it('ignores a waypoint inside a comment', async () => {
    expect(await readWaypoints(`<!-- ${CAR_XML} -->`)).toEqual([]);
  });

  it('reads a waypoint that follows a track', async () => {
    expect(await readWaypoints(createTrackXml(2) + CAR_XML)).toMatchObject([
      CAR,
    ]);
  });

  it('reads a file with a byte-order mark, CRLF and a leading blank line', async () => {
    const text = `\uFEFF\r\n${createGpx(CAR_XML).replaceAll('\n', '\r\n')}`;

    expect((await readText(text)).waypoints).toMatchObject([CAR]);
  });

  it.each([
    ['ISO-8859-1', 'latin1', ''],
    ['windows-1252', 'latin1', ''],
    ['UTF-16', 'utf16le', '\uFEFF'],
    ['UTF-16', 'utf8', ''],
  ] as const)('reads %s written as %s', async (label, encoding, prefix) => {
    const text = createGpx(createWaypointXml('Hütte')).replace('UTF-8', label);

    const { waypoints } = await readGpx(Buffer.from(prefix + text, encoding));

    expect(waypoints).toMatchObject([{ name: 'Hütte' }]);
  });

  it('reads characters that span two chunks', async () => {
    const name = '⛺'.repeat(200);

    const waypoints = await readWaypoints(createWaypointXml(name).repeat(100));

    expect(new Set(waypoints.map(each => each.name))).toEqual(new Set([name]));
  });

  it('lists the elements that it does not store', async () => {
    const content = await readContent(
      '<metadata><author>A</author></metadata><wpt lat="1" lon="2"><sym>Flag</sym><extensions><x:hr>90</x:hr></extensions></wpt>',
    );

    expect(content.ignoredElementNames).toEqual(['sym', 'hr']);
  });
});

describe('tracks', () => {
  it('keeps segments, heights and times', async () => {
    const { tracks } = await readContent(`<trk><name>Walk</name>
      <trkseg><trkpt lat="1" lon="2"><ele>3</ele><time>2026-06-21T12:00:00Z</time></trkpt></trkseg>
      <trkseg/>
      <trkseg><trkpt lat="4" lon="5"><name>Bend</name></trkpt></trkseg></trk>`);

    expect(tracks.map(({ name, segments }) => ({ name, segments }))).toEqual([
      {
        name: 'Walk',
        segments: [
          [{ lat: 1, lon: 2, altM: 3, time: 1_782_043_200_000 }],
          [{ lat: 4, lon: 5, altM: null }],
        ],
      },
    ]);
  });

  it('reads a route as one segment, and its named points', async () => {
    const content = await readContent(
      '<rte><name>Crossing</name><rtept lat="1" lon="2"><name>Start</name></rtept><rtept lat="3" lon="4"><desc>Turn left</desc></rtept></rte>',
    );

    expect(content).toMatchObject({
      waypoints: [],
      namedRoutePoints: [{ name: 'Start' }],
      tracks: [{ name: 'Crossing', segments: [[{ lat: 1 }, { lat: 3 }]] }],
    });
  });

  it('counts the points that have no position', async () => {
    const { tracks } = await readContent(
      '<trk><trkseg><trkpt lat="0" lon="0"/><trkpt lat="1" lon="2"/><trkpt lat="x"/></trkseg></trk>',
    );

    expect(tracks).toMatchObject([
      { segments: [[{ lat: 1 }]], invalidPointCount: 2 },
    ]);
  });

  it('sets a track without points apart', async () => {
    expect(await readContent('<trk><name>Plan</name></trk>')).toMatchObject({
      tracks: [],
      emptyTracks: [{ name: 'Plan' }],
    });
  });
});

describe('notes', () => {
  const CACHE_XML =
    '<groundspeak:cache><groundspeak:name>Old oak</groundspeak:name><groundspeak:logs><groundspeak:name>Log</groundspeak:name></groundspeak:logs></groundspeak:cache>';

  it.each([
    ['<name>P1</name><desc>Car park</desc>', 'P1', 'Car park'],
    ['<name>P1</name><cmt>Car park</cmt>', 'P1', 'Car park'],
    ['<name>P1</name><desc>A\r\nB</desc>', 'P1', 'A\nB'],
    ['<name>P1</name><desc>A <b>B</b> C</desc>', 'P1', 'A B C'],
    ['<desc>Spring</desc>', 'Spring', ''],
    [
      '<desc>Spring\nDry in August</desc>',
      'Spring Dry in August',
      'Spring\nDry in August',
    ],
    [`<name>GC1</name>${CACHE_XML}`, 'GC1', 'Old oak'],
    [`<name>GC1</name><extensions>${CACHE_XML}</extensions>`, 'GC1', 'Old oak'],
    [
      `<name>GC1</name><desc>Old oak by Ann</desc>${CACHE_XML}`,
      'GC1',
      'Old oak by Ann',
    ],
  ])(
    'reads %j as the name %j and the note %j',
    async (children, name, note) => {
      expect(await readChildren(children)).toMatchObject({ name, note });
    },
  );
});

describe('names', () => {
  it.each([
    ['007', '007'],
    ['1e3', '1e3'],
    ['true', 'true'],
    ['Fish &amp; chips &lt;3', 'Fish & chips <3'],
    ['&amp;lt;', '&lt;'],
    ['Caf&#233; &#x1F697;', 'Café 🚗'],
    ['Hut <![CDATA[<A> &amp;]]> well', 'Hut <A> &amp; well'],
    ['\r\n  Car\r\n', 'Car'],
    ['Hut&nbsp;2', 'Hut\u00A02'],
    ['Caf&eacute;', 'Caf&eacute;'],
    ['Bell\u0007', 'Bell'],
    [' ', null],
  ])('reads %j as %j', async (nameXml, name) => {
    expect(await readChildren(`<name>${nameXml}</name>`)).toMatchObject({
      name,
    });
  });

  it('reads an empty waypoint element as unnamed', async () => {
    expect(
      await readWaypoints('<wpt lat="47.6" lon="-122.33" />'),
    ).toMatchObject([{ ...CAR, name: null }]);
  });
});

describe('values', () => {
  it.each([' 47.6 ', '+47.60', '47,6', '4.76E1'])(
    'reads latitude "%s"',
    async lat => {
      expect(await readWaypoints(createWaypointXml('Car', lat))).toMatchObject([
        CAR,
      ]);
    },
  );

  it.each(['', '91', 'NaN', '47.6S', '0x10', '47 36'])(
    'gives no position for latitude "%s"',
    async lat => {
      expect(await readWaypoints(createWaypointXml('Car', lat))).toMatchObject([
        { ...CAR, position: null },
      ]);
    },
  );

  it.each([
    ['-28.5', -28.5],
    ['0', 0],
    ['', null],
    ['1204,5', 1204.5],
    ['1,204', null],
    ['1e25', null],
  ])('reads elevation "%s" as %s', async (text, altM) => {
    expect(await readChildren(`<ele>${text}</ele>`)).toMatchObject({ altM });
  });

  it('gives no position for 0, 0', async () => {
    expect(await readWaypoints('<wpt lat="0" lon="0.0"/>')).toMatchObject([
      { position: null },
    ]);
  });

  it('reads no elevation from 50,000 digits', async () => {
    expect(
      await readChildren(`<ele>${'1'.repeat(50_000)}x</ele>`),
    ).toMatchObject({
      altM: null,
      invalidValueCount: 1,
    });
  });

  it.each([
    '2026-07-14T09:30Z',
    '2026-07-14T11:30+02:00',
    '2026-07-14T09:30',
    '2026-07-14T11:30:00+0200',
    '2026-07-14 09:30:00Z',
    '2026-07-14T06:00:00-03:30',
    '2026-07-14T09:30:00.0000001Z',
  ])('reads time "%s"', async text => {
    expect(await readChildren(`<time>${text}</time>`)).toMatchObject({
      time: Date.UTC(2026, 6, 14, 9, 30),
    });
  });

  it.each([
    '2026-13-21T12:00:00Z',
    '2026-02-30T12:00:00Z',
    '0001-01-01T00:00:00Z',
    '01/02/2026',
  ])('reads no time from "%s"', async text => {
    expect(await readChildren(`<time>${text}</time>`)).toMatchObject({
      time: null,
    });
  });
});

describe('limits', () => {
  it.each([
    ['waypointCount', '<wpt/>'.repeat(50_001)],
    ['trackCount', '<trk/>'.repeat(2001)],
    ['trackPointCount', `<trk>${'<trkpt/>'.repeat(500_001)}`],
    ['elementDepth', '<a>'.repeat(32)],
    ['valueLength', `<wpt><name>${'a'.repeat(1_020_000)}`],
    ['valueLength', `<wpt lat="${'1'.repeat(1_020_000)}`],
  ])(
    'refuses more than the %s before the file ends',
    async (limitName, content) => {
      await expect(readContent(content)).rejects.toMatchObject({
        failure: { cause: 'overLimit', limitName },
      });
    },
  );
});

describe('failures', () => {
  it.each([
    ['empty', ' \r\n'],
    ['notGpx', '<kml><Placemark/></kml>'],
    ['notGpx', 'name,lat,lon\nCar,47.6,-122.33'],
    ['notGpx', '\u0089PNG\r\n\u001A\n\0\0'],
    ['malformed', createGpx('wpt lat="1" lon="2"><name>A</name></wpt>')],
    ['malformed', createGpx(`<wpt lat="1" lon="2">${CAR_XML}`)],
  ])('reports %s for %j', async (cause, text) => {
    await expect(readText(text)).rejects.toMatchObject({ failure: { cause } });
  });

  it('names the line of a fault inside a waypoint', async () => {
    await expect(
      readWaypoints(`${CAR_XML}\n${createWaypointXml('Fish & chips')}`),
    ).rejects.toMatchObject({ failure: { cause: 'malformed', lineNumber: 4 } });
  });

  it('reports a file cut at any point inside the root as truncated', async () => {
    const text = createGpx(CAR_XML + createTrackXml(1)).trim();

    for (let end = text.indexOf('<wpt'); end < text.length; end++) {
      await expect(readText(text.slice(0, end))).rejects.toMatchObject({
        failure: { cause: 'truncated' },
      });
    }
  });
});
