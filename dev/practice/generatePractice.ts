import { faker } from '@faker-js/faker/locale/en';
import { addDays, eachDayOfInterval, subDays } from 'date-fns';
import { convertToCalendarDate } from '../../mobile/lib/domain/dates';
import type { SyncRecord } from '../../mobile/types/api';
import type { RecordFields } from '../../mobile/types/records';
import { groupItems } from '../../mobile/utils/collections';
import { generateAppointments } from './generateAppointments';
import { generateClients } from './generateClients';
import { generateLibrary } from './generateLibrary';
import { generateIncome, generatePhotos, generateReport, generateUsages } from './generateVisits';
import { buildRecord, type ApiRecord } from './recordFactory';

export interface PracticeSize {
  clientCount: number;
  photographedClientCount: number;
  /** The last clients, who have stopped booking. Those whose procedure repeats are due back. */
  inactiveClientCount?: number;
  pastDayCount: number;
  /** Each working day has from 1 to this many appointments. */
  maxDailyAppointmentCount: number;
  /** Books every working day at each of these times instead. */
  fixedStartTimes?: string[];
}

interface PracticeOptions extends PracticeSize {
  accountId: string;
  seed: number;
  currentTime: Date;
}

export interface Practice {
  settings: ApiRecord<'settings'>;
  /** Every other record, children before their parents. */
  records: SyncRecord[];
  photoFiles: { photoId: string; filePath: string }[];
}

export const DEMO_PRACTICE_SIZE: PracticeSize = {
  clientCount: 42,
  photographedClientCount: 3,
  inactiveClientCount: 9,
  pastDayCount: 183,
  maxDailyAppointmentCount: 3,
};

const FUTURE_DAY_COUNT = 10;

const SETTINGS: RecordFields<'settings'> = {
  currency: 'EUR',
  workStart: '09:00',
  workEnd: '18:00',
  slotMinutes: 30,
  breakStart: '13:30',
  breakEnd: '14:00',
  weekdayHours: [{ weekday: 0, isDayOff: true, workStart: '09:00', workEnd: '18:00' }],
};

const MONTHLY_EXPENSES = [
  { dayOfMonth: 1, category: 'Rent', note: 'Studio rent', min: 650, max: 650 },
  { dayOfMonth: 6, category: 'Supplies', note: 'Peel solutions', min: 90, max: 180 },
  { dayOfMonth: 12, category: 'Utilities', note: 'Electricity and laundry', min: 60, max: 95 },
  { dayOfMonth: 16, category: 'Supplies', note: 'Ampoules and needles', min: 220, max: 420 },
  { dayOfMonth: 24, category: 'Marketing', note: 'Local advertising', min: 30, max: 80 },
];

function generateExpenses(day: Date): ApiRecord<'transaction'>[] {
  const dueExpenses = MONTHLY_EXPENSES.filter(({ dayOfMonth }) => dayOfMonth === day.getDate());
  return dueExpenses.map(({ category, note, min, max }) => {
    const amount = faker.number.int({ min: min * 100, max: max * 100 }) / 100;
    const date = convertToCalendarDate(day);
    return buildRecord('transaction', {
      type: 'expense',
      amount,
      date,
      category,
      method: 'transfer',
      note,
      reportId: null,
    });
  });
}

/** A practice that is dated around `currentTime`. Equal options give equal records. */
export function generatePractice(options: PracticeOptions): Practice {
  const { accountId, currentTime, maxDailyAppointmentCount, fixedStartTimes, inactiveClientCount } = options;
  faker.seed(options.seed);

  const days = eachDayOfInterval({
    start: subDays(currentTime, options.pastDayCount),
    end: addDays(currentTime, FUTURE_DAY_COUNT),
  });
  const library = generateLibrary();
  const clients = generateClients(options.clientCount, currentTime);
  const appointments = generateAppointments({
    days,
    currentTime,
    maxDailyAppointmentCount,
    fixedStartTimes,
    inactiveClientCount,
    clients,
    procedures: library.procedures,
  });
  const reports = appointments.filter(({ status }) => status === 'completed').map(generateReport);
  const reportsByClientId = groupItems(reports, (report) => report.clientId);
  const photos = clients
    .slice(0, options.photographedClientCount)
    .flatMap((client, index) => generatePhotos(reportsByClientId.get(client.id) ?? [], index));

  return {
    settings: buildRecord('settings', SETTINGS, accountId),
    records: [
      ...library.products,
      ...library.procedures,
      ...photos.map((photo) => photo.record),
      ...reports.flatMap((report) => generateUsages(report, library)),
      ...days.filter((day) => day <= currentTime).flatMap(generateExpenses),
      ...reports.map(generateIncome),
      ...reports,
      ...appointments,
      ...clients,
    ],
    photoFiles: photos.map(({ record, filePath }) => ({ photoId: record.id, filePath })),
  };
}
