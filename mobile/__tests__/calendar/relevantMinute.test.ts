import { getRelevantMinute } from '../../lib/domain/relevantMinute';
import { buildAppointment, buildSettings, buildTime } from './scheduleFixtures';

const day = buildTime('00:00');

describe('getRelevantMinute, with five hours in view', () => {
  function getTopHour(currentTime, appointments = []) {
    const viewport = { days: [day], visibleMinutes: 300, appointments, settings: buildSettings(), currentTime };
    return getRelevantMinute(viewport) / 60;
  }

  test('opens another day at the start of work', () => {
    expect(getTopHour(buildTime('14:00', 10))).toBe(9);
  });

  test('opens at an appointment that precedes the start of work', () => {
    expect(getTopHour(buildTime('14:00', 10), [buildAppointment('07:00', 60)])).toBe(7);
  });

  test('opens today two hours before the current time', () => {
    expect(getTopHour(buildTime('14:00'))).toBe(12);
  });

  test('shows the end of the working day late in the evening', () => {
    expect(getTopHour(buildTime('23:00'))).toBe(13);
  });
});
