import fc from 'fast-check';

import { buildGpx } from '~/lib/waypoints/gpx/buildGpx';
import { parseGpx } from '~/lib/waypoints/gpx/parseGpx';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import {
  createGpx,
  createTrackXml,
  createWaypointXml,
} from '~test/support/gpx';
import { createWaypoint } from '~test/support/waypoints';

const POSITION = { lat: 47.6, lon: -122.33 };
const CAR = { name: 'Car', position: POSITION, altM: null, createdAt: null };
const CAR_XML = createWaypointXml('Car');

async function parseWaypoints(content: string) {
  return (await parseGpx(createGpx(content))).waypoints;
}

async function parseChildren(children: string) {
  const [waypoint] = await parseWaypoints(
    `<wpt lat="47.6" lon="-122.33">${children}</wpt>`,
  );
  return waypoint;
}

describe('documents', () => {
  it('reads GPX 1.0', async () => {
    const { waypoints } = await parseGpx(
      `<gpx version='1.0' xmlns='http://www.topografix.com/GPX/1/0'><name>Trip</name><bounds minlat='1'/>${CAR_XML}</gpx>`,
    );

    expect(waypoints).toEqual([CAR]);
  });

  it('reads elements with a namespace prefix', async () => {
    const { waypoints } = await parseGpx(
      '<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1"><g:wpt lon="-122.33"\r\n lat="47.6"><g:name>Car</g:name></g:wpt ></g:gpx>',
    );

    expect(waypoints).toEqual([CAR]);
  });

  it('ignores a name inside extensions', async () => {
    expect(
      await parseChildren(
        '<name>Car</name><extensions><osmand:name>Other</osmand:name></extensions>',
      ),
    ).toEqual(CAR);
  });

  it('ignores a waypoint inside a comment', async () => {
    expect(await parseWaypoints(`<!-- ${CAR_XML} -->`)).toEqual([]);
  });

  it('reads a waypoint that follows a track', async () => {
    expect(await parseWaypoints(createTrackXml(2) + CAR_XML)).toEqual([CAR]);
  });

  it('counts tracks and routes', async () => {
    const text = createGpx(
      `<rte><rtept lat="1" lon="2"/></rte><trk/>${createTrackXml(2)}`,
    );

    expect(await parseGpx(text)).toEqual({
      waypoints: [],
      trackCount: 2,
      routeCount: 1,
    });
  });

  it('lets a timer run during a long parse', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await parseWaypoints(CAR_XML.repeat(1000));

    expect(onTimeout).toHaveBeenCalled();
  });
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
    [' ', null],
  ])('reads %j as %j', async (nameXml, name) => {
    expect(await parseChildren(`<name>${nameXml}</name>`)).toMatchObject({
      name,
    });
  });

  it('reads an empty waypoint element as unnamed', async () => {
    expect(await parseWaypoints('<wpt lat="47.6" lon="-122.33" />')).toEqual([
      { ...CAR, name: null },
    ]);
  });

  it('reads any exported name unchanged', async () => {
    const unit = fc.oneof(
      fc.constantFrom('<', '&', ']]>', '</wpt>', '&#65;', '$&', ' ', '👨‍👩‍👧'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const names = fc
      .string({ unit })
      .map(normalizeWaypointName)
      .filter(Boolean);

    await fc.assert(
      fc.asyncProperty(names, async name => {
        const content = await parseGpx(buildGpx([createWaypoint({ name })]));

        expect(content.waypoints).toMatchObject([{ name }]);
      }),
    );
  });
});

describe('values', () => {
  it.each([' 47.6 ', '+47.60', '47,6', '4.76E1'])(
    'reads latitude "%s"',
    async lat => {
      expect(await parseWaypoints(createWaypointXml('Car', lat))).toEqual([
        CAR,
      ]);
    },
  );

  it.each(['', '91', 'NaN', '47.6S', '0x10', '47 36'])(
    'gives no position for latitude "%s"',
    async lat => {
      expect(await parseWaypoints(createWaypointXml('Car', lat))).toEqual([
        { ...CAR, position: null },
      ]);
    },
  );

  it.each([
    ['-28.5', -28.5],
    ['0', 0],
    ['', null],
    ['1,204', null],
    ['1e25', null],
  ])('reads elevation "%s" as %s', async (text, altM) => {
    expect(await parseChildren(`<ele>${text}</ele>`)).toMatchObject({ altM });
  });

  it.each([
    ['2026-06-21T14:00:00+02:00', '2026-06-21T12:00:00.000Z'],
    ['2026-06-21T12:00:00.1234567Z', '2026-06-21T12:00:00.123Z'],
    ['2026-06-21T12:00:00', '2026-06-21T12:00:00.000Z'],
    ['2026-13-21T12:00:00Z', null],
    ['01/02/2026', null],
  ])('reads time "%s" as %s', async (text, createdAt) => {
    expect(await parseChildren(`<time>${text}</time>`)).toMatchObject({
      createdAt,
    });
  });
});

describe('failures', () => {
  it.each([
    ['empty', ' \r\n'],
    ['notGpx', '<kml><Placemark/></kml>'],
    ['notGpx', 'name,lat,lon\nCar,47.6,-122.33'],
    ['malformed', createGpx('wpt lat="1" lon="2"><name>A</name></wpt>')],
    ['malformed', createGpx(`<wpt lat="1" lon="2">${CAR_XML}`)],
  ])('reports %s for %j', async (cause, text) => {
    await expect(parseGpx(text)).rejects.toMatchObject({ failure: { cause } });
  });

  it('names the line of a fault inside a waypoint', async () => {
    await expect(
      parseWaypoints(`${CAR_XML}\n${createWaypointXml('Fish & chips')}`),
    ).rejects.toMatchObject({ failure: { cause: 'malformed', lineNumber: 4 } });
  });

  it('reports a file cut at any point inside the root as truncated', async () => {
    const text = createGpx(CAR_XML + createTrackXml(1)).trim();

    for (let end = text.indexOf('creator'); end < text.length; end++) {
      await expect(parseGpx(text.slice(0, end))).rejects.toMatchObject({
        failure: { cause: 'truncated' },
      });
    }
  });
});
