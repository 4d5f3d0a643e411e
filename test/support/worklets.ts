interface Worklet {
  name: string;
  __closure: Record<string, unknown>;
  __initData?: { code: string };
}

/** Stands for a JSI host object, which crosses between runtimes by reference. */
const hostObjects = new WeakSet<object>();

export function markAsHostObject(value: object) {
  hostObjects.add(value);
}

/**
 * Copies a value as react-native-worklets does for another runtime, and throws for what cannot be used there. A worklet
 * is rebuilt from the code and closure that the Babel plugin emitted, so it cannot reach its module's scope.
 */
export function copyToRuntime<Value>(value: Value, path = 'value'): Value {
  if (typeof value === 'function') {
    const { __initData, __closure, name } = value as unknown as Worklet;
    if (!__initData) throw new Error(`${path} is not a worklet`);

    for (const [key, captured] of Object.entries(__closure)) {
      if (captured === undefined) {
        throw new Error(`${name} captures ${key} before it is defined`);
      }
    }
    const context = { __closure: copyToRuntime(__closure, name) };
    return new Function(`return (${__initData.code})`)().bind(context);
  }
  if (typeof value !== 'object' || value === null) return value;
  if (hostObjects.has(value) || ArrayBuffer.isView(value)) return value;

  const entries = Object.entries(value).map(([key, member]) => [
    key,
    copyToRuntime(member, `${path}.${key}`),
  ]);
  if (Array.isArray(value)) return entries.map(([, item]) => item) as Value;
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`${path} is not a plain object`);
  }
  return Object.fromEntries(entries);
}
