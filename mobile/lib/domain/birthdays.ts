import { addDays, addYears, differenceInCalendarDays, eachDayOfInterval, format } from 'date-fns';
import { parseCalendarDate } from './dates';

const UPCOMING_DAY_COUNT = 14;
const LEAP_MONTH_DAY = '02-29';

export interface Birthday {
  date: Date;
  /** 0 on the birthday itself. */
  remainingDayCount: number;
  /** The age reached on `date`. */
  age: number;
}

/** The first birthday on or after `today`. In a common year, 29 February falls on 28 February. */
export function getNextBirthday(birthDate: string, today: Date): Birthday {
  const dateOfBirth = parseCalendarDate(birthDate);

  function getBirthday(age: number): Birthday {
    const date = addYears(dateOfBirth, age);
    return { date, age, remainingDayCount: differenceInCalendarDays(date, today) };
  }

  const currentYearBirthday = getBirthday(today.getFullYear() - dateOfBirth.getFullYear());
  return currentYearBirthday.remainingDayCount >= 0 ? currentYearBirthday : getBirthday(currentYearBirthday.age + 1);
}

export function calculateAge(birthDate: string, today: Date): number {
  const { age, remainingDayCount } = getNextBirthday(birthDate, today);
  return remainingDayCount === 0 ? age : age - 1;
}

/** The clients whose birthday is today or in the next two weeks, soonest first. */
export function selectBirthdayClients<Client extends { birthDate: string | null }>(
  clients: Client[],
  today: Date,
): Client[] {
  // Filtering on the text avoids parsing most of the dates.
  const upcomingDays = eachDayOfInterval({ start: today, end: addDays(today, UPCOMING_DAY_COUNT) });
  const candidateMonthDays = new Set([LEAP_MONTH_DAY, ...upcomingDays.map((day) => format(day, 'MM-dd'))]);
  return clients
    .filter(({ birthDate }) => birthDate !== null && candidateMonthDays.has(birthDate.slice('yyyy-'.length)))
    .flatMap((client) => (client.birthDate ? { client, ...getNextBirthday(client.birthDate, today) } : []))
    .filter(({ remainingDayCount }) => remainingDayCount <= UPCOMING_DAY_COUNT)
    .sort((birthday, otherBirthday) => birthday.remainingDayCount - otherBirthday.remainingDayCount)
    .map(({ client }) => client);
}
