import { getInternationalDigits, normalizePhone } from './phoneNumbers';

export function buildCallUrl(phone: string): string {
  return `tel:${normalizePhone(phone)}`;
}

/** iOS separates the body with "&", and Android with "?". */
export function buildSmsUrl(phone: string, message: string, platform: string): string {
  const baseUrl = `sms:${normalizePhone(phone)}`;
  if (message === '') return baseUrl;
  return `${baseUrl}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`;
}

/** WhatsApp requires a country code; a national number gets the one of `regionCode`. */
export function buildWhatsAppUrl(phone: string, message: string, regionCode: string | null): string {
  const baseUrl = `https://wa.me/${getInternationalDigits(phone, regionCode)}`;
  return message === '' ? baseUrl : `${baseUrl}?text=${encodeURIComponent(message)}`;
}
