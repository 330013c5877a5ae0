import { fillReminderTemplate, insertPlaceholder } from '../../lib/domain/reminders';
import { buildTime, formatters } from './scheduleFixtures';

function fillTemplate(template, clientName = 'Anna Petrova') {
  const details = { clientName, start: buildTime('10:00', 18), procedureNames: ['Cleansing', 'Peel'] };
  return fillReminderTemplate(template, details, formatters.formatTime);
}

test.each([
  ['{first name}', 'Anna'],
  ['{full name}', 'Anna Petrova'],
  ['{date}', 'Thursday, 18 March'],
  ['{time}', '10:00'],
  ['{procedures}', 'Cleansing, Peel'],
  ['{First Name}', 'Anna'],
])('%s becomes "%s"', (template, expectedText) => {
  expect(fillTemplate(template)).toBe(expectedText);
});

test('an empty template uses the default message', () => {
  expect(fillTemplate('')).toContain('Hi Anna, a reminder of your appointment on Thursday, 18 March at 10:00.');
});

test('a name is inserted literally', () => {
  expect(fillTemplate('Hi {full name}', '$& {time}')).toBe('Hi $& {time}');
});

test('a placeholder is inserted at the cursor, apart from the preceding word', () => {
  expect(insertPlaceholder('Hi, see you', 2, '{first name}')).toEqual({
    text: 'Hi {first name}, see you',
    cursorIndex: 15,
  });
});
