import { createRuntime } from '../../../../mobile/src/createRuntime';

const SERVICE_NAMES = ['database', 'documentPicker', 'fileSystem', 'keychain', 'zipArchive'];

/** Whether the operation at `index` fails. A killed process cannot clean up either. */
const PREDICATES_BY_FAULT = {
  failure: (index, faultIndex) => index === faultIndex,
  kill: (index, faultIndex) => index >= faultIndex,
};

export const FAULTS = Object.keys(PREDICATES_BY_FAULT);

/** Returns `services` with `onOperation(name)` called before each of their operations. */
const interceptOperations = (services, onOperation) => {
  const interceptedServices = { ...services };
  for (const serviceName of SERVICE_NAMES) {
    interceptedServices[serviceName] = { ...services[serviceName] };
    for (const [methodName, method] of Object.entries(services[serviceName])) {
      if (jest.isMockFunction(method)) {
        interceptedServices[serviceName][methodName] = async (...parameters) => {
          onOperation(`${serviceName}.${methodName}`);
          return method(...parameters);
        };
      }
    }
  }
  return interceptedServices;
};

const runProcess = async ({ prepareDevice, runFlow }, shouldFail) => {
  const device = await prepareDevice();
  const operationNames = [];
  let hasExited = false;
  const { store, loadStoredState } = createRuntime(
    interceptOperations(device.services, (name) => {
      if (hasExited) {
        throw new Error(`${name} was called after the process exited`);
      }
      operationNames.push(name);
      if (shouldFail(operationNames.length - 1)) {
        throw new Error(`injected failure of ${name}`);
      }
    }),
  );
  const isLoaded = await loadStoredState();
  const [outcome] = isLoaded ? await Promise.allSettled([runFlow({ ...device, store })]) : [];
  hasExited = true;
  return { device, operationNames, isAcknowledged: outcome?.status === 'fulfilled' };
};

/** Starts the app on a new `flow.prepareDevice()`, runs `flow.runFlow(device)` and exits. */
export const runWithoutFault = (flow) => runProcess(flow, () => false);

/**
 * Counts the storage, keychain and file operations of start-up and `flow`, then runs it once for
 * each with `fault` at that operation. Resolves to `{ operation, device, isAcknowledged }` per run.
 */
export const runWithEachFault = async (flow, fault) => {
  const { operationNames } = await runWithoutFault(flow);
  const runs = [];
  for (const [faultIndex, name] of operationNames.entries()) {
    const { device, isAcknowledged } = await runProcess(flow, (index) =>
      PREDICATES_BY_FAULT[fault](index, faultIndex),
    );
    runs.push({ operation: `${faultIndex} ${name}`, device, isAcknowledged });
  }
  return runs;
};
