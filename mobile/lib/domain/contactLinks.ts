import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

function extractDialableNumber(phone: string): string {
  // "(0)" marks a trunk prefix that is not dialled after the country code.
  return phone.replace(/^(\s*\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${extractDialableNumber(phone)}`;
}

/** iOS separates the body with "&", and Android with "?". */
export function buildSmsUrl(phone: string, message: string, platform: string): string {
  const baseUrl = `sms:${extractDialableNumber(phone)}`;
  if (message === '') return baseUrl;
  return `${baseUrl}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`;
}

/** WhatsApp requires a country code; a national number gets the one of `regionCode`. */
export function buildWhatsAppUrl(phone: string, message: string, regionCode: string | null): string {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const internationalNumber = parsePhoneNumberFromString(phone, defaultCountry)?.number ?? phone;
  const baseUrl = `https://wa.me/${internationalNumber.replace(/\D/g, '').replace(/^00/, '')}`;
  return message === '' ? baseUrl : `${baseUrl}?text=${encodeURIComponent(message)}`;
}
