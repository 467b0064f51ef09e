import type { Services } from '../../src/services/services';

/** After `kill`, no call that reaches the disk or the network starts or returns, as in a killed process. */
export function createKillableServices(services: Services) {
  let isKilled = false;
  const never = new Promise<never>(() => {});

  function guardCall<Arguments extends unknown[], Result>(call: (...args: Arguments) => Promise<Result>) {
    return (...args: Arguments) =>
      isKilled ? never : call(...args).finally(() => (isKilled ? never : undefined));
  }

  function guardMethods<T extends object>(service: T): T {
    return new Proxy(service, {
      get(target, name) {
        const method = Reflect.get(target, name) as (...args: unknown[]) => Promise<unknown>;
        return name === 'getUri' ? method : guardCall(method);
      },
    });
  }

  return {
    services: {
      ...services,
      fetch: guardCall((url: string, init: RequestInit) => services.fetch(url, init)),
      storage: guardMethods(services.storage),
      secureStorage: guardMethods(services.secureStorage),
      mediaFiles: guardMethods(services.mediaFiles),
    },
    kill() {
      isKilled = true;
    },
  };
}
