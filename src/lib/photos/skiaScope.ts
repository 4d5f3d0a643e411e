// Every function that uses Skia is a worklet: see `ImagingService`.

interface SkiaObject {
  dispose(): void;
}

/** Registers a Skia object for disposal. Skia's factories return null on failure, which this turns into an error. */
export type TrackObject = <Value extends SkiaObject>(
  value: Value | null,
  name: string,
) => Value;

export function requireResult<Value>(value: Value | null, name: string): Value {
  'worklet';
  if (value === null) throw new Error(`Skia could not create the ${name}`);
  return value;
}

/** Frees the tracked objects on return: a 12 MP bitmap holds 48 MB, too much to leave to the garbage collector. */
export function runInSkiaScope<Result>(
  runOperation: (trackObject: TrackObject) => Result,
): Result {
  'worklet';
  const objects: SkiaObject[] = [];
  try {
    return runOperation((value, name) => {
      const object = requireResult(value, name);
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach(object => object.dispose());
  }
}
