import { normalizeWaypointName } from '~/lib/waypoints/name';

it('joins the lines of a pasted name', () => {
  expect(normalizeWaypointName(' North \r\n  gate\t2 ')).toBe('North gate 2');
});

it('removes control characters', () => {
  expect(normalizeWaypointName('Car\u0000\u0007')).toBe('Car');
});

it('keeps the joiners inside an emoji', () => {
  expect(normalizeWaypointName('👨‍👩‍👧 camp')).toBe('👨‍👩‍👧 camp');
});

it('shortens a name over 250 characters without splitting an emoji', () => {
  expect(normalizeWaypointName('😀'.repeat(200))).toBe(`${'😀'.repeat(124)}…`);
});
