import { describeError } from '~/lib/diagnostics/describeError';

const createError = (message: string, properties = {}) =>
  Object.assign(new Error(message), { stack: '', ...properties });

it('keeps the words of a system error', () => {
  expect(describeError(createError('No space left on device'))).toBe(
    'Error: No space left on device',
  );
});

it.each([
  ['a position', 'invalid 51.500000, -0.120000', 'Error: invalid …'],
  ['a name', 'could not open Mill Lane', 'Error: could not open …'],
  ['a path', 'file /cache/Mill-Lane_007.jpg missing', 'Error: file … missing'],
  ['a URL', 'fetch https://geo.test/?lat=51.5 failed', 'Error: fetch … failed'],
])('removes %s', (_name, message, expected) => {
  expect(describeError(createError(message))).toBe(expected);
});

it('keeps the code of a native error', () => {
  expect(describeError(createError('', { code: 'ERR_FILE' }))).toBe(
    'Error ERR_FILE: …',
  );
});

it('keeps the function and offset of a Hermes frame, without its path', () => {
  const stack =
    'Error: failed\n    at savePhoto (address at /data/index.android.bundle:1:5120)';

  expect(describeError(createError('failed', { stack }))).toBe(
    'Error: failed < savePhoto:1:5120',
  );
});

it('redacts a thrown value that is not an Error', () => {
  expect(describeError('Mill Lane not found')).toBe('… not found');
});

it('keeps an HTTP status', () => {
  expect(describeError(createError('failed', { status: 429 }))).toBe(
    'Error 429: failed',
  );
});

it.each(['java.lang.SecurityException', 'Domain=NSCocoaErrorDomain Code=640'])(
  'keeps %s',
  message => {
    expect(describeError(createError(message))).toBe(`Error: ${message}`);
  },
);

it('redacts the cause too', () => {
  const cause = new SyntaxError('unexpected Mill Lane');

  expect(describeError(createError('failed', { cause }))).toBe(
    'Error: failed (SyntaxError: unexpected …)',
  );
});

it('takes no frame from a note that looks like one', () => {
  const message = 'invalid\n  at Harbour (meet:14:30)';
  const stack = `Error: ${message}`;

  expect(describeError(createError(message, { stack }))).toBe(
    'Error: invalid …',
  );
});
