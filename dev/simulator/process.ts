import type { Services } from '~/services';
import type { Unsubscribe } from '~/services/types';

type ServiceMethod = (...parameters: unknown[]) => unknown;

/**
 * Gives one run of the app its own view of the phone's services. After `kill` its subscriptions end and its storage
 * calls never settle, so that it cannot interfere with the next run.
 */
export function createSimulatedProcess(phoneServices: Services) {
  const unsubscribes = new Set<Unsubscribe>();
  let isKilled = false;

  const wrapMethods = <Service extends object>(
    service: Service,
    wrapMethod: (method: ServiceMethod, name: string) => ServiceMethod,
  ) =>
    new Proxy(service, {
      get(target, name) {
        const member = Reflect.get(target, name);
        return typeof member === 'function'
          ? wrapMethod(member as ServiceMethod, String(name))
          : member;
      },
    });

  const suspendAtKill =
    (method: ServiceMethod): ServiceMethod =>
    (...parameters) =>
      isKilled ? new Promise(() => {}) : method(...parameters);

  const unsubscribeAtKill = (method: ServiceMethod, name: string) =>
    name.startsWith('watch')
      ? (...parameters: unknown[]) => {
          const unsubscribe = method(...parameters) as Unsubscribe;
          unsubscribes.add(unsubscribe);
          return () => {
            unsubscribes.delete(unsubscribe);
            unsubscribe();
          };
        }
      : method;

  const services: Services = {
    ...phoneServices,
    barometer: wrapMethods(phoneServices.barometer, unsubscribeAtKill),
    connectivity: wrapMethods(phoneServices.connectivity, unsubscribeAtKill),
    location: wrapMethods(phoneServices.location, unsubscribeAtKill),
    motion: wrapMethods(phoneServices.motion, unsubscribeAtKill),
    recording: wrapMethods(phoneServices.recording, unsubscribeAtKill),
    system: {
      ...phoneServices.system,
      watchForeground(onChange) {
        const unsubscribe = phoneServices.system.watchForeground(onChange);
        // The runtime stops its timers in the background.
        unsubscribes.add(() => onChange(false)).add(unsubscribe);
        return unsubscribe;
      },
    },
    fetch: (url, init) => phoneServices.fetch(url, init),
    files: wrapMethods(phoneServices.files, (method, name) =>
      name === 'getUri' ? method : suspendAtKill(method),
    ),
    keyValueStorage: wrapMethods(phoneServices.keyValueStorage, suspendAtKill),
    openDatabase: async () =>
      wrapMethods(await phoneServices.openDatabase(), suspendAtKill),
  };

  return {
    services,

    kill() {
      isKilled = true;
      unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}

export type SimulatedProcess = ReturnType<typeof createSimulatedProcess>;
