const MAX_WORD_COUNT = 40;
const MAX_FRAME_COUNT = 6;

/** A message can quote a position, a name or a note. Only the words below are kept, so that none can reach the log. */
const SYSTEM_WORDS = new Set(
  `a aborted access activity already an argument attempt be been busy call called camera cancelled cannot closed column
  connection constraint corrupt could create database decode delete denied device did directory disabled disk does
  error exist exists expected failed fetch file finish for foreground format found full function has in index
  input interrupted invalid is json left location locked malformed memory method missing module native network no not
  null object of on open out parse permission property range read readonly rejected request required sensor service
  session space stack start state status storage such support supported syntax table task the timed timeout to type
  unable unavailable undefined unexpected unique unknown unsupported version within write`.split(
    /\s+/,
  ),
);

/** A Java exception's class, and the domain and code of an iOS error. */
const NATIVE_ERROR_NAME = /^([\w.]+Exception|Domain=\w+|Code=-?\d+)$/;

const isSystemWord = (word: string) =>
  SYSTEM_WORDS.has(word.toLowerCase()) || NATIVE_ERROR_NAME.test(word);

function redactMessage(message: string): string {
  return message
    .split(/\s+/, MAX_WORD_COUNT)
    .map(word => word.replace(/[.,:;]$/, ''))
    .map(word => (isSystemWord(word) ? word : '…'))
    .join(' ')
    .replace(/…( …)+/g, '…');
}

/** Returns "functionName:line:column" for the innermost frames. A source map resolves them. */
function listFrames({ stack = '', message }: Error): string[] {
  const frames = stack
    .replace(message, '')
    .matchAll(/^ +at (\S+) \(.*(:\d+:\d+)\)$/gm);
  return [...frames]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, offset]) => `${functionName}${offset}`);
}

function summarizeError(error: Error & { code?: unknown; status?: unknown }) {
  const label = [error.name, error.code, error.status].filter(Boolean);
  return `${label.join(' ')}: ${redactMessage(error.message)}`;
}

/** Describes `error` by its class, code or HTTP status, the system's words in its message, its cause and its stack. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return redactMessage(String(error));

  const cause =
    error.cause instanceof Error ? ` (${summarizeError(error.cause)})` : '';
  return [summarizeError(error) + cause, ...listFrames(error)].join(' < ');
}
