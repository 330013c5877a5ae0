import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { hasPendingRecords } from '../../../mobile/lib/sync/pendingRecords';
import { expectInvariants } from './invariants';
import { DEVICE_INDEXES, runOperation, sequenceArbitrary } from './operations';
import { createSimulatedDevice } from './simulatedDevice';
import { startSimulatedServer } from './simulatedServer';
import { createModel, runUserAction } from './userActions';

// With pages and batches of 4 records instead of 1,000, a short sequence has faults between two of them.
vi.mock('../../../backend/src/sync/syncSchemas', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_BATCH_SIZE: 4,
}));
vi.mock('../../../mobile/lib/sync/splitIntoBatches', () => ({
  splitIntoBatches: (records) =>
    records.flatMap((_record, index) => (index % 4 === 0 ? [records.slice(index, index + 4)] : [])),
}));

const SEQUENCE_COUNT = Number(process.env.SIMULATION_SEQUENCES ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const MAX_ROUND_COUNT = 8;
const NO_TIMEOUT = 0;

const eventCounts = {};

function recordEvent(eventName) {
  eventCounts[eventName] = (eventCounts[eventName] ?? 0) + 1;
}

function countWrites() {
  return (eventCounts.pushRecords ?? 0) + (eventCounts.uploadPhoto ?? 0);
}

/** Syncs the devices in turn until a whole round writes nothing. */
async function syncUntilIdle({ server, devices }) {
  for (let roundCount = 1; roundCount <= MAX_ROUND_COUNT; roundCount += 1) {
    // Longer than any upload retry delay.
    server.advanceTime({ minutes: 1 });
    const initialWriteCount = countWrites();
    for (const device of devices) await device.runSyncCycle();
    const pendingStates = await Promise.all(devices.map(({ database }) => hasPendingRecords(database)));
    if (countWrites() === initialWriteCount && !pendingStates.includes(true)) {
      return recordEvent(`idle in round ${roundCount}`);
    }
  }
  throw new Error(`The devices still write after ${MAX_ROUND_COUNT} rounds`);
}

/** All devices start with one client and one appointment, so that their edits collide. */
async function startSimulation(clockOffsetsMs) {
  const server = await startSimulatedServer();
  const devices = await Promise.all(DEVICE_INDEXES.map((index) => createSimulatedDevice(server, index, recordEvent)));
  const model = createModel();
  for (const index of DEVICE_INDEXES) devices[index].clockOffsetMs = clockOffsetsMs[index];
  await runUserAction(devices[0], model, { actionName: 'addClient' });
  await runUserAction(devices[0], model, { actionName: 'bookAppointment' });
  for (const device of devices) await device.runSyncCycle();
  return { server, devices, model };
}

async function runSequence({ clockOffsetsMs, operations }) {
  const simulation = await startSimulation(clockOffsetsMs);
  try {
    for (const operation of operations) {
      recordEvent(operation.type);
      await runOperation(simulation, operation);
    }
    await syncUntilIdle(simulation);
    await expectInvariants(simulation);
  } finally {
    simulation.server.stopServer();
    await Promise.all(simulation.devices.map(({ database }) => database.close()));
  }
}

test(
  `${SEQUENCE_COUNT} operation sequences on three devices converge and lose nothing`,
  { timeout: NO_TIMEOUT },
  async () => {
    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      unbiased: true,
    });

    if (process.env.SIMULATION_SEQUENCES) console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
    expect(Object.keys(eventCounts), 'faults that the sequences exercised').toEqual(
      expect.arrayContaining([
        expect.stringContaining('in later pushRecords'),
        expect.stringContaining('in later pullRecords'),
        'concurrentEdit in first pushRecords',
        'sessionExpired',
      ]),
    );
  },
);
