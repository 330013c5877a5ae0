import { buildCallUrl, buildSmsUrl, buildWhatsAppUrl } from '../../lib/domain/contactLinks';

test.each([
  ['+1 (202) 555-0142', 'tel:+12025550142'],
  ['+49 (0)172 0000000', 'tel:+491720000000'],
  ['0172/000 00 00', 'tel:01720000000'],
  ['+1 202 555 0142 ext. 12', 'tel:+12025550142'],
  ['mobile 0172 0000000, home 030 000000', 'tel:01720000000'],
])('the call link of "%s" is %s', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:+12025550142&body=Peel%20%26%20mask%3F'],
  ['android', 'sms:+12025550142?body=Peel%20%26%20mask%3F'],
])('the SMS link on %s has an encoded body', (platform, expectedUrl) => {
  expect(buildSmsUrl('+1 202 555 0142', 'Peel & mask?', platform)).toBe(expectedUrl);
});

test('an SMS link without a message has no body', () => {
  expect(buildSmsUrl('+1 202 555 0142', '', 'ios')).toBe('sms:+12025550142');
});

test.each([
  ['0172 0000000', 'DE', '491720000000'],
  ['(202) 555-0142', 'US', '12025550142'],
  ['8 916 000-00-00', 'RU', '79160000000'],
  ['+49 172 0000000', 'US', '491720000000'],
  ['0049 172 0000000', 'US', '491720000000'],
  ['0049 172 0000000', null, '491720000000'],
])('the WhatsApp link of "%s" in region %s has the number %s', (phone, regionCode, expectedDigits) => {
  expect(buildWhatsAppUrl(phone, '', regionCode)).toBe(`https://wa.me/${expectedDigits}`);
});

test('the WhatsApp link has an encoded message', () => {
  expect(buildWhatsAppUrl('+1 202 555 0142', 'Zoë #1', null)).toBe('https://wa.me/12025550142?text=Zo%C3%AB%20%231');
});
