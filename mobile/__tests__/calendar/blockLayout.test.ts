import { layOutBlocks } from '../../lib/domain/blockLayout';
import { buildAppointment, buildTime } from './scheduleFixtures';

const day = buildTime('00:00');
const nextDay = buildTime('00:00', 18);

describe('layOutBlocks', () => {
  test('gives consecutive appointments the full width', () => {
    const blocks = layOutBlocks([buildAppointment('10:00', 60), buildAppointment('11:00', 60)], day);

    expect(blocks).toMatchObject([{ width: 1 }, { width: 1 }]);
  });

  test('puts overlapping appointments side by side, reusing a column once it is free', () => {
    const appointments = [buildAppointment('10:00', 60), buildAppointment('10:30', 60), buildAppointment('11:00', 60)];

    expect(layOutBlocks(appointments, day)).toMatchObject([
      { left: 0, width: 0.5 },
      { left: 0.5, width: 0.5 },
      { left: 0, width: 0.5 },
    ]);
  });

  test('draws a 5-minute appointment as long as 30 minutes', () => {
    expect(layOutBlocks([buildAppointment('10:00', 5)], day)).toMatchObject([{ startMinute: 600, endMinute: 630 }]);
  });

  test('does not let an enlarged block cover the next one', () => {
    const blocks = layOutBlocks([buildAppointment('10:00', 5), buildAppointment('10:05', 5)], day);

    expect(blocks).toMatchObject([{ left: 0 }, { left: 0.5 }]);
  });

  test('keeps an enlarged block within the day', () => {
    expect(layOutBlocks([buildAppointment('23:55', 5)], day)).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
  });

  test('leaves most of a cancelled appointment’s slot uncovered', () => {
    const blocks = layOutBlocks([buildAppointment('10:00', 60, { status: 'cancelled' })], day);

    expect(blocks).toMatchObject([{ left: 0.6, width: 0.4 }]);
  });

  test('splits an hour from 23:30 across both days', () => {
    const appointments = [buildAppointment('23:30', 60)];

    expect(layOutBlocks(appointments, day)).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
    expect(layOutBlocks(appointments, nextDay)).toMatchObject([{ startMinute: 0, endMinute: 30 }]);
  });
});
