import { faker } from '@faker-js/faker/locale/en';
import { addMinutes, isSameDay, isSaturday, isSunday, subDays } from 'date-fns';
import { setTimeOfDay } from '../../mobile/lib/domain/dates';
import { sumAmounts } from '../../mobile/lib/domain/money';
import type { AppointmentStatus } from '../../mobile/types/records';
import { buildRecord, type ApiRecord } from './recordFactory';

const MORNING_START_TIMES = ['09:00', '10:30', '12:00'];
const START_TIMES = [...MORNING_START_TIMES, '14:15', '16:00'];
const MAX_DURATION_MIN = 90;
/** Rotations that start within this many days before `currentTime`, or later, omit the inactive clients. */
const INACTIVE_DAY_COUNT = 60;

interface ScheduleOptions {
  days: Date[];
  currentTime: Date;
  maxDailyAppointmentCount: number;
  fixedStartTimes?: string[];
  inactiveClientCount?: number;
  clients: ApiRecord<'client'>[];
  procedures: ApiRecord<'procedure'>[];
}

function pickStartTimes(day: Date, options: ScheduleOptions): string[] {
  const { currentTime, maxDailyAppointmentCount, fixedStartTimes } = options;
  if (fixedStartTimes) return isSunday(day) ? [] : fixedStartTimes;
  if (isSameDay(day, currentTime)) return START_TIMES;
  if (isSunday(day)) return [];
  const availableTimes = faker.helpers.shuffle(isSaturday(day) ? MORNING_START_TIMES : START_TIMES);
  const count = faker.number.int({ min: 1, max: maxDailyAppointmentCount });
  // A count above the number of start times double-books them.
  return Array.from({ length: count }, () => availableTimes)
    .flat()
    .slice(0, count)
    .sort();
}

/** A client usually repeats one procedure, and sometimes adds the first one of the library. */
function pickProcedures(clientIndex: number, procedures: ApiRecord<'procedure'>[]): ApiRecord<'procedure'>[] {
  const [addOn] = procedures;
  const usualProcedure = procedures[(clientIndex + 1) % procedures.length];
  if (!addOn || !usualProcedure) return [];
  const isAddOnPossible =
    addOn !== usualProcedure && addOn.durationMin + usualProcedure.durationMin <= MAX_DURATION_MIN;
  return isAddOnPossible && faker.datatype.boolean(0.3) ? [addOn, usualProcedure] : [usualProcedure];
}

function pickPastStatus(): AppointmentStatus {
  return faker.helpers.weightedArrayElement([
    { value: 'completed', weight: 92 },
    { value: 'cancelled', weight: 5 },
    { value: 'no_show', weight: 3 },
  ]);
}

/**
 * In chronological order. Clients are drawn from a shuffled rotation, which spaces out each client's visits. The last
 * appointment belongs to the first client, which therefore has an upcoming one on any date.
 */
export function generateAppointments(options: ScheduleOptions): ApiRecord<'appointment'>[] {
  const { days, clients, procedures, currentTime, inactiveClientCount = 0 } = options;
  const inactivityStart = subDays(currentTime, INACTIVE_DAY_COUNT);
  const starts = days.flatMap((day) => pickStartTimes(day, options).map((time) => setTimeOfDay(day, time)));
  let rotation: [number, ApiRecord<'client'>][] = [];

  return starts.flatMap((start) => {
    if (start === starts.at(-1)) rotation = [...clients.slice(0, 1).entries()];
    if (rotation.length === 0) {
      const activeClientCount = clients.length - (start < inactivityStart ? 0 : inactiveClientCount);
      rotation = faker.helpers.shuffle([...clients.slice(0, activeClientCount).entries()]);
    }
    return rotation.splice(-1).map(([clientIndex, client]) => {
      const bookedProcedures = pickProcedures(clientIndex, procedures);
      const durationMin = bookedProcedures.reduce((sum, procedure) => sum + procedure.durationMin, 0);
      return buildRecord('appointment', {
        clientId: client.id,
        procedureIds: bookedProcedures.map((procedure) => procedure.id),
        start: start.toISOString(),
        durationMin,
        price: sumAmounts(bookedProcedures.map((procedure) => procedure.price)),
        note: '',
        status: addMinutes(start, durationMin) < currentTime ? pickPastStatus() : 'scheduled',
      });
    });
  });
}
