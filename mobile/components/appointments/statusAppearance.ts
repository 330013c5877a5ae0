import type { ColorName } from '../../lib/theme/colors';
import type { AppointmentStatus } from '../../types/records';
import type { IconName } from '../ui/Icon';

export const STATUS_APPEARANCE: Record<AppointmentStatus, { color: ColorName; icon: IconName }> = {
  scheduled: { color: 'link', icon: 'time' },
  completed: { color: 'success', icon: 'checkmark-circle' },
  cancelled: { color: 'secondaryText', icon: 'close-circle' },
  no_show: { color: 'warning', icon: 'person-remove' },
};
