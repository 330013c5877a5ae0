import { useState, type ReactNode } from 'react';
import { useAppointmentActions } from '../../hooks/useAppointmentActions';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDatabaseAction } from '../../hooks/useDatabaseAction';
import type { DoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { formatCount } from '../../lib/domain/labels';
import { listFollowingAppointmentIds } from '../../lib/repositories/appointments';
import type { Appointment } from '../../types/records';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Row';

interface CancelAppointmentRowProps {
  appointment: Appointment;
  doubleTapGuard: DoubleTapGuard;
}

/** Cancels at once, with undo. Within a series it first asks whether to include the following appointments. */
export function CancelAppointmentRow({ appointment, doubleTapGuard }: CancelAppointmentRowProps): ReactNode {
  const listFollowingIds = useDatabaseAction(listFollowingAppointmentIds);
  const [cancelAppointments] = useAsyncHandler(useAppointmentActions().cancelAppointments);
  const [followingIds, setFollowingIds] = useState<string[]>([]);
  const closeDialog = (): void => setFollowingIds([]);

  function confirmCancellation(additionalIds: string[]): void {
    closeDialog();
    cancelAppointments([appointment.id, ...additionalIds]);
  }

  const [requestCancellation] = useAsyncHandler(async () => {
    if (doubleTapGuard.isSecondTap()) return;
    doubleTapGuard.recordFirstTap();
    const ids = await listFollowingIds(appointment);
    if (ids.length === 0) cancelAppointments([appointment.id]);
    else setFollowingIds(ids);
  });

  return (
    <>
      <Row icon="close-circle-outline" title="Cancel appointment" onPress={requestCancellation} />
      {followingIds.length > 0 && (
        <Dialog
          title="Cancel which appointments?"
          message={`This series has ${formatCount(followingIds.length, 'later appointment')}.`}
          onDismiss={closeDialog}
        >
          <Button label="Only this one" variant="danger" onPress={() => confirmCancellation([])} />
          <Button label="This and following" variant="danger" onPress={() => confirmCancellation(followingIds)} />
          <Button label="Keep all" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
