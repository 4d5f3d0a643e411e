const MAX_MESSAGE_LENGTH = 200;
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

function redactMessage(message: string): string {
  return message
    .slice(0, MAX_MESSAGE_LENGTH)
    .split(/\s+/)
    .map(word => word.replace(/[.,:;]$/, ''))
    .map(word => (SYSTEM_WORDS.has(word.toLowerCase()) ? word : '…'))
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

/** Describes `error` by its class, code, stack and the system's words in its message. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return redactMessage(String(error));

  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const summary = `${error.name}${code}: ${redactMessage(error.message)}`;
  return [summary, ...listFrames(error)].join(' < ');
}
