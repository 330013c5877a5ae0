import { Platform } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { buildCallUrl, buildSmsUrl, buildWhatsAppUrl } from '../lib/domain/contactLinks';
import { showErrorToast } from '../lib/stores/toastStore';

export type MessageChannel = 'sms' | 'whatsApp';

/** Each method resolves with whether the other app opened, and shows a toast when it did not. */
interface ContactLinks {
  openCall(phone: string): Promise<boolean>;
  openMessage(channel: MessageChannel, phone: string, message: string): Promise<boolean>;
}

export function useContactLinks(): ContactLinks {
  const { links } = useAdapters();
  const { regionCode } = useDeviceLocale();

  async function openUrl(url: string, appName: string): Promise<boolean> {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      showErrorToast(`Couldn’t open ${appName} on this device.`);
      return false;
    }
  }

  return {
    openCall: (phone) => openUrl(buildCallUrl(phone), 'the phone app'),
    openMessage: (channel, phone, message) =>
      channel === 'sms'
        ? openUrl(buildSmsUrl(phone, message, Platform.OS), 'Messages')
        : openUrl(buildWhatsAppUrl(phone, message, regionCode), 'WhatsApp'),
  };
}
