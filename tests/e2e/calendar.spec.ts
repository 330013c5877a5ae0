import { buildApiRecord } from '../support/apiRecords';
import { getButton } from '../support/appActions';
import {
  dragBlockToSlot,
  emulateAmericanCalendar,
  getBlock,
  getDay,
  getSlot,
  measureTopDistance,
  swipeToNextPage,
} from '../support/calendarActions';
import { getBox, getCenter, performDrag } from '../support/touchGestures';
import { expect, test } from './fixtures';

const anna = buildApiRecord('client', { name: 'Anna Petrova' });
const appointmentFields = { clientId: anna.id, start: new Date(2027, 2, 17, 10).toISOString(), durationMin: 60 };

test.describe('with an appointment from 10:00 to 11:00 and Friday off', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const friday = { start: new Date(2027, 2, 19).toISOString(), end: new Date(2027, 2, 20).toISOString() };
    await account.pushRecords([
      anna,
      buildApiRecord('appointment', appointmentFields),
      buildApiRecord('timeOff', friday),
    ]);
    await openApp();
    await expect(getBlock(page, 'Anna Petrova')).toBeInViewport();
  });

  test('a long press and drag reschedules it, and Undo moves it back', async ({ page }) => {
    await dragBlockToSlot(page, getBlock(page, 'Anna Petrova'), getSlot(page, '12:30'));
    await expect(getBlock(page, 'Anna Petrova, 12:30 – 13:30')).toBeVisible();

    await getButton(page, 'Undo').tap();
    await expect(getBlock(page, 'Anna Petrova, 10:00 – 11:00')).toBeVisible();
  });

  test('the undo toast does not cover the + button', async ({ page }) => {
    await dragBlockToSlot(page, getBlock(page, 'Anna Petrova'), getSlot(page, '12:30'));

    const undoBox = await getBox(getButton(page, 'Undo'));
    expect(undoBox.y + undoBox.height).toBeLessThan((await getBox(getButton(page, 'New appointment'))).y);
  });

  test('a drag onto another day’s time off moves it after a confirmation', async ({ page }) => {
    await page.getByRole('radio', { name: 'Week', exact: true }).tap();
    await expect(getSlot(page, 'Fri, 19 Mar at 09:00')).toBeInViewport();

    await dragBlockToSlot(page, getBlock(page, 'Anna Petrova'), getSlot(page, 'Fri, 19 Mar at 14:00'));
    await expect(page.getByText('During time off Fri, 19 Mar')).toBeVisible();
    await getButton(page, 'Move anyway').tap();

    await expect(getBlock(page, 'Anna Petrova, 14:00 – 15:00.*Fri, 19 Mar')).toBeVisible();
  });

  test('a drag without a long press scrolls instead of moving it', async ({ page }) => {
    const from = await getCenter(getBlock(page, 'Anna Petrova'));

    await performDrag(page, from, { x: from.x, y: from.y + 250 });

    await expect(getSlot(page, '06:30')).toBeInViewport();
    await expect(getBlock(page, 'Anna Petrova, 10:00 – 11:00')).toBeVisible();
  });
});

test('each swipe shows the next day', async ({ page, openApp }) => {
  await openApp();
  await expect(getSlot(page, '10:00')).toBeInViewport();

  await swipeToNextPage(page);
  await expect(getDay(page, 'Thursday 18 March')).toBeChecked();

  await swipeToNextPage(page);
  await expect(getDay(page, 'Friday 19 March')).toBeChecked();
});

test('a swipe in the week view shows the next week', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('radio', { name: 'Week', exact: true }).tap();
  await expect(page.getByText('15 – 21 March')).toBeVisible();

  await swipeToNextPage(page);

  await expect(getSlot(page, 'Mon, 22 Mar at 10:00')).toBeInViewport();
});

test('the slot of a cancelled appointment can be tapped', async ({ page, account, openApp }) => {
  await account.pushRecords([anna, buildApiRecord('appointment', { ...appointmentFields, status: 'cancelled' })]);
  await openApp();
  await expect(getBlock(page, 'Anna Petrova')).toBeVisible();

  await getSlot(page, '10:00').tap();

  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('10:00');
});

test('a 5-minute appointment has the touch target of a 30-minute one', async ({ page, account, openApp }) => {
  await account.pushRecords([anna, buildApiRecord('appointment', { ...appointmentFields, durationMin: 5 })]);
  await openApp();

  await getBlock(page, 'Anna Petrova, 10:00 – 10:05').tap({ position: { x: 100, y: 28 } });

  await expect(getButton(page, 'Start visit report')).toBeVisible();
});

test.describe('in New York, six days before the clocks go back', () => {
  test.use({ timezoneId: 'America/New_York', locale: 'en-US', deviceTime: new Date('2027-11-01T08:30:00-04:00') });

  test('a booking for 8 November at 10:00 stays at 10:00', async ({ page, account, openApp }) => {
    await account.pushRecords([anna, buildApiRecord('procedure', { name: 'Facial', durationMin: 60 })]);
    await emulateAmericanCalendar(page);
    await openApp();

    await getButton(page, 'November, go to date').tap();
    await page.getByRole('radio', { name: 'Monday 8 November' }).tap();
    await getSlot(page, '10:00 AM').tap();
    await getButton(page, 'Anna Petrova').tap();
    await page.getByRole('checkbox', { name: 'Facial' }).tap();
    await getButton(page, 'Save appointment').tap();

    await expect(getBlock(page, 'Anna Petrova, 10:00 AM – 11:00 AM')).toBeVisible();
    await expect
      .poll(account.pullRecords)
      .toContainEqual(expect.objectContaining({ start: '2027-11-08T15:00:00.000Z' }));
  });
});

test.describe('in New York, on the day the clocks go back', () => {
  test.use({ timezoneId: 'America/New_York', deviceTime: new Date('2027-11-07T08:30:00-05:00') });

  test('a block is positioned at its wall-clock hour', async ({ page, account, openApp }) => {
    const start = new Date('2027-11-07T10:00:00-05:00').toISOString();
    await account.pushRecords([anna, buildApiRecord('appointment', { ...appointmentFields, start })]);

    await openApp();

    const block = getBlock(page, 'Anna Petrova, 10:00 – 11:00');
    await expect(block).toBeInViewport();
    expect(await measureTopDistance(block, getSlot(page, '10:00'))).toBeLessThan(2);
  });
});
