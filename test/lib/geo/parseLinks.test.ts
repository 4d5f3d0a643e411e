import { containsLink, parseCoordinates } from '~/lib/geo/parseCoordinates';

import { getErrorM, parsePosition } from './parseHelpers';

const LONDON = { lat: 51.5, lon: -0.12 };

describe('links', () => {
  it.each([
    'geo:51.5,-0.12',
    'GEO:51.5,-0.12,35;crs=wgs84;u=10',
    'geo:51.5,-0.12?z=17',
    'geo:0,0?q=51.5,-0.12(Big%20Ben)',
    'https://www.openstreetmap.org/#map=17/51.5/-0.12&layers=C',
    'https://www.google.com/maps/@51.5,-0.12,17z',
    'https://maps.google.co.uk/?q=loc:51.5,-0.12',
    'https://www.google.com/maps/search/?api=1&query=51.5%2C-0.12',
    'https://www.google.com/maps/search/51.5,+-0.12?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=48.8,2.3&destination=51.5,-0.12',
    'https://maps.apple.com/?q=10%2020&ll=51.5,-0.12',
    'https://maps.apple.com/place?coordinate=51.5%2C-0.12&name=Marked%20Location',
    'geo:51.5, -0.12',
    'geo:51.5,-0.12?q=12+14',
    'geo:51.5,-0.12(Old%20mill)',
    'geo:51.5,-1.2E-1',
    'google.com/maps/@51.5,-0.12,17z',
    'google.navigation:q=51.5,-0.12',
    'https://maps.google.com/maps?z=16&q=Hut7%4051.5,-0.12',
    'https://waze.com/ul?ll=51.5,-0.12&navigate=yes',
    'https://www.bing.com/maps?cp=51.5~-0.12&lvl=16',
    'https://share.here.com/l/51.5,-0.12,Pin',
    'https://yandex.com/maps/?ll=-0.12%2C51.5&z=12',
    'https://www.google.com/maps/dir?api=1&destination=51.5%2C-0.12',
    'https://www.google.com/maps/%4051.5%2C-0.12,17z',
    'https://www.waze.com/livemap?lat=51.5&lon=-0.12',
    'https://opentopomap.org/#marker=15/51.5/-0.12',
    'https://mapy.cz/turisticka?x=-0.12&y=51.5&z=15',
    'geo:0,0?q=(Hut)51.5,-0.12',
    'comgooglemaps://?q=51.5,-0.12',
    'maps://?ll=51.5,-0.12',
    'waze://?ll=51.5,-0.12',
    'bingmaps:?cp=51.5~-0.12',
    'https://example.com/map?lon=-0.12&lat=51.5',
    'Meet me here (https://maps.apple.com/?ll=51.5,-0.12).',
  ])('reads %s', text => {
    expect(parsePosition(text)).toEqual(LONDON);
  });

  it.each([
    'https://www.openstreetmap.org/?mlat=51.5&mlon=-0.12#map=9/51.9/-0.7',
    'https://www.google.com/maps/place/Big+Ben/@51.9,-0.7,9z/data=!4m6!3m5!8m2!3d51.5!4d-0.12!16z',
    "https://www.google.com/maps/place/51%C2%B030'00.0%22N+0%C2%B007'12.0%22W/@51.9,-0.7,9z",
    'https://www.openstreetmap.org/directions?route=48.8,2.3;51.5,-0.12#map=7/50.1/1.1',
    'https://www.openstreetmap.org/?mlat=51.5&amp;mlon=-0.12#map=9/51.9/-0.7',
    'https://maps.google.com/?ll=51.9,-0.7&amp;q=51.5,-0.12',
    'https://www.google.com/maps/dir/48.8,2.3/51.5,-0.12/@50.1,1.1,7z/',
    'https://www.google.com/maps/dir/Paris/London/@50.1,1.1,7z/data=!4m13!4m12!1m5!1m1!1s0x1!2m2!1d2.3!2d48.8!1m5!1m1!1s0x2!2m2!1d-0.12!2d51.5',
    'https://osmand.net/map?pin=51.5,-0.12#16/51.9/-0.7',
    'https://www.bing.com/maps?cp=51.9~-0.7&sp=point.51.5_-0.12_Pin',
    'https://yandex.com/maps/?ll=-0.7,51.9&pt=-0.12,51.5',
    'https://yandex.com/maps/?ll=-0.7,51.9&mode=poi&poi%5Bpoint%5D=-0.12%2C51.5',
    'https://www.bing.com/maps?cp=51.9~-0.7&ppois=51.5_-0.12_Pin',
    'https://share.here.com/r/48.8,2.3/51.5,-0.12,Hut?m=w',
    'https://mapy.com/en/zakladni?source=coor&id=-0.12%2C51.5&x=-0.7&y=51.9',
  ])(
    'prefers the marker or destination to the centre of the view in %s',
    text => {
      expect(getErrorM(text, LONDON)).toBeLessThan(0.001);
    },
  );

  it.each([
    'https://www.google.com/maps/place/Big+Ben/@51.9,-0.7,9z',
    'https://www.google.com/maps/search/cafe/@51.9,-0.7,9z',
    'https://maps.google.com/?q=Big+Ben&ll=51.9,-0.7',
    'https://maps.apple.com/?daddr=Big+Ben&ll=51.9,-0.7',
    'https://maps.apple.com/search?query=cafe&center=51.9,-0.7',
    'https://www.openstreetmap.org/node/123#map=5/51.9/-0.7',
    'https://www.openstreetmap.org/search?query=paris#map=5/51.9/-0.7',
    'https://www.bing.com/maps?cp=51.9~-0.7&ss=yp.pizza',
    'https://yandex.com/maps/?ll=-0.7,51.9&oid=123',
    'https://mapy.com/en/zakladni?source=osm&id=123&x=-0.7&y=51.9',
    'https://share.here.com/r/51.9,-0.7/Hut?map=51.9,-0.7,9',
  ])('does not take the centre of the view for the named place in %s', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'unreadableLink' });
  });

  it('reads the coordinates beside a short link', () => {
    expect(
      parsePosition('51.5000, -0.1200 https://maps.app.goo.gl/AbC123'),
    ).toEqual(LONDON);
  });

  it('reports a link of over 2000 characters as unreadable', () => {
    expect(
      parseCoordinates('https://maps.google.com/?q='.padEnd(2001, 'a')),
    ).toEqual({
      status: 'unreadableLink',
    });
  });

  it('reads the comma between whole degrees as a separator', () => {
    expect(parsePosition('geo:51,5')).toEqual({ lat: 51, lon: 5 });
  });

  it.each([
    'geo:0,0?q=10+Downing+Street',
    'geo:51.5,-0.12;crs=moon',
    'https://maps.app.goo.gl/AbC123',
    'https://www.google.com/maps/dir/Paris/London/@50.1,1.1,7z',
    'maps.app.goo.gl/AbC123',
    'Look: https://osm.org/go/0EEQjE--',
    'https://www.openstreetmap.org/?mlat=51.5#map=9/51.9/-0.7',
    'https://www.google.com/maps/dir/51.5,-0.12//@50.1,1.1,7z',
    'https://www.google.com/maps/dir/Paris/Home/data=!4m8!4m7!1m5!1m1!1s0x1!2m2!1d2.3!2d48.8!1m0',
    'https://www.bing.com/maps?q=Big+Ben&cp=51.9~-0.7',
    'https://maps.apple.com/?q=cafe&sll=51.5,-0.12',
    'https://maps.google.com/?q=51.5%2',
    'https://example.com/?q=51.5,-0.12',
  ])('finds no position in %s', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'unreadableLink' });
  });
});

it.each([
  ['geo:91,10', true],
  ['See maps.app.goo.gl/AbC123', true],
  ['St.Anton/Arlberg', false],
])('containsLink(%j) is %s', (text, expected) => {
  expect(containsLink(text)).toBe(expected);
});
