import type { Services } from '../../services/Services';

const FILE_METHODS = [
  'exists',
  'makeDirectory',
  'listDirectory',
  'remove',
  'readText',
  'writeText',
];
const STORAGE_METHODS = ['getAllKeys', 'getMany', 'setMany', 'removeMany'];

/**
 * `error`: the call fails and later calls work.
 * `crashBefore`: neither the call nor any later call takes effect.
 * `crashAfter`: the call takes effect, and no later call does.
 */
export const FAULT_MODES = ['error', 'crashBefore', 'crashAfter'] as const;

interface Fault {
  mode: (typeof FAULT_MODES)[number];
  /** Counts storage and file calls from 0, from the time that the fault is set. */
  callIndex: number;
}

/** Wraps the storage and files of `services`. The originals stay free of faults. */
export function createFaultInjector(services: Services) {
  let fault: Fault | null = null;
  let callNames: string[] = [];

  async function runCall(name: string, call: () => Promise<unknown>) {
    const callIndex = callNames.push(name) - 1;
    const isTarget = callIndex === fault?.callIndex;
    const hasCrashed =
      fault !== null && fault.mode !== 'error' && callIndex > fault.callIndex;
    if (!isTarget && !hasCrashed) {
      return call();
    }
    if (isTarget && fault.mode === 'crashAfter') {
      await call();
    }
    throw new Error(`Injected failure of call ${callIndex} (${name}).`);
  }

  function wrapMethods(service, methodNames: string[]) {
    const wrapper = Object.create(service);
    for (const name of methodNames) {
      wrapper[name] = (...parameters) =>
        runCall(name, () => service[name](...parameters));
    }
    return wrapper;
  }

  return {
    services: {
      ...services,
      storage: wrapMethods(services.storage, STORAGE_METHODS),
      files: wrapMethods(services.files, FILE_METHODS),
    },
    getCallNames: () => callNames,
    setFault(nextFault: Fault | null) {
      fault = nextFault;
      callNames = [];
    },
  };
}
