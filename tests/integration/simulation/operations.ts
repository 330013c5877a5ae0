import fc from 'fast-check';
import { runUserAction, USER_ACTIONS } from './userActions';

export const DEVICE_INDEXES = [0, 1, 2];
const HOUR_MS = 60 * 60 * 1000;

const clockOffsetArbitrary = fc.constantFrom(0, -HOUR_MS, HOUR_MS);

const actionFields = {
  actionName: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
    { weight: 1, arbitrary: fc.constantFrom('addAllergy', 'completeVisit', 'undoLastDeletion') },
  ),
  targetIndex: fc.nat(2),
  amountPaid: fc.constantFrom(130, 80.5, 0),
  hasPhoto: fc.boolean(),
  isIncomeRetained: fc.boolean(),
};

const faultArbitrary = fc.record({
  type: fc.constantFrom('lostRequest', 'lostResponse', 'concurrentEdit'),
  requestIndex: fc.nat(3),
  action: fc.record(actionFields),
});

function buildOperationArbitrary(type, weight, fields = {}) {
  // 0 minutes produces equal timestamps on different devices.
  const commonFields = { deviceIndex: fc.constantFrom(...DEVICE_INDEXES), elapsedMinutes: fc.nat(1) };
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...commonFields, ...fields }) };
}

const operationArbitrary = fc.oneof(
  buildOperationArbitrary('runUserAction', 22, { action: fc.record({ ...actionFields, hasSyncInForm: fc.boolean() }) }),
  buildOperationArbitrary('runSync', 5),
  buildOperationArbitrary('runFaultySync', 8, { fault: faultArbitrary, hasRestart: fc.boolean() }),
  buildOperationArbitrary('setClock', 1, { clockOffsetMs: clockOffsetArbitrary }),
  buildOperationArbitrary('createBackup', 2),
  buildOperationArbitrary('restoreBackup', 1),
);

export const sequenceArbitrary = fc.record({
  clockOffsetsMs: fc.tuple(...DEVICE_INDEXES.map(() => clockOffsetArbitrary)),
  operations: fc.array(operationArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
});

export async function runOperation({ server, devices, model }, operation) {
  const device = devices[operation.deviceIndex];
  server.advanceTime({ minutes: operation.elapsedMinutes });

  switch (operation.type) {
    case 'runUserAction':
      return runUserAction(device, model, operation.action);
    case 'runSync':
      return device.runSyncCycle();
    case 'runFaultySync':
      await device.runSyncCycle({
        ...operation.fault,
        runEdit: () => runUserAction(device, model, operation.fault.action),
      });
      if (operation.hasRestart) await device.restartApp();
      return;
    case 'setClock':
      device.clockOffsetMs = operation.clockOffsetMs;
      return;
    case 'createBackup':
      return server.createBackup();
    case 'restoreBackup':
      return server.restoreBackup();
  }
}
