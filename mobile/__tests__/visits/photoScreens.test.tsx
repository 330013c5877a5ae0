import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findRecord } from '../../lib/database/recordRows';
import { setPhotoConsent } from '../../lib/repositories/photos';
import { installDeviceClock } from '../support/deviceClock';
import { renderScreen } from '../support/renderScreen';
import { layOutPhotoArea, pressControl } from '../support/screenActions';
import { createTestDatabase, insertCompletedVisit, insertRecord } from '../support/testDatabase';

installDeviceClock();

let database, reportId, clientId;
beforeEach(async () => {
  database = await createTestDatabase();
  ({ id: reportId, clientId } = await insertCompletedVisit(database));
});

/** A backed-up photo from that day of March 2027. */
async function insertPhoto(day, kind, zone = null) {
  const takenAt = new Date(2027, 2, day, 10).toISOString();
  const { id } = await insertRecord(database, 'photo', { reportId, clientId, kind, zone, takenAt });
  await database.writeTable('photos', `UPDATE photos SET remotePath = id`);
  return id;
}

describe('the comparison', () => {
  test('asks for another photo when there is one', async () => {
    await insertPhoto(1, 'before');

    await renderScreen(database, 'PhotoComparison', { clientId });

    expect(await screen.findByText('Add another photo to compare')).toBeOnTheScreen();
  });

  describe('with two zones', () => {
    beforeEach(async () => {
      await insertPhoto(1, 'before', 'Cheeks');
      await insertPhoto(5, 'before', 'Lips');
      await insertPhoto(12, 'after', 'Lips');
      await insertPhoto(31, 'after', 'Cheeks');
      await renderScreen(database, 'PhotoComparison', { clientId });
      await layOutPhotoArea();
    });

    test('selects the default pair of a zone', async () => {
      await pressControl('Lips', 'radio');

      expect(await screen.findByText('7 days')).toBeOnTheScreen();
    });

    test('compares any two photos', async () => {
      await pressControl('Before: 1 Mar 2027', 'radio');
      await pressControl('After photo, Lips, 12 Mar 2027', 'radio');

      expect(await screen.findByText('19 days')).toBeOnTheScreen();
    });

    test('reveals a whole photo without a gesture', async () => {
      await pressControl('Reveal before photo');

      expect(await screen.findByRole('slider')).toHaveAccessibilityValue({ now: 100 });
    });
  });
});

describe('the viewer', () => {
  beforeEach(async () => {
    const photoId = await insertPhoto(1, 'before', 'Cheeks');
    await insertPhoto(31, 'after', 'Cheeks');
    await renderScreen(database, 'PhotoViewer', { clientId, photoId });
    await layOutPhotoArea();
  });

  test('retags a photo', async () => {
    await pressControl('Edit photo details');
    await pressControl('Other', 'radio');
    await pressControl('Neck', 'radio');
    await pressControl('Done');

    expect(await screen.findByText('Other · Neck', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the next photo after a deletion', async () => {
    await pressControl('Delete photo');

    expect(await screen.findByText('After · Cheeks')).toBeOnTheScreen();
  });

  test('returns to a deleted photo on undo', async () => {
    await pressControl('Delete photo');
    await screen.findByText('Photo 1 of 1');

    await pressControl('Undo');

    expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function renderShareScreen() {
    const photoIds = { before: await insertPhoto(1, 'before'), after: await insertPhoto(31, 'after') };
    const { adapters } = await renderScreen(database, 'ComparisonShare', { clientId, photoIds });
    return adapters.sharing.shareTemporaryFile;
  }

  async function loadPhoto(label) {
    fireEvent(await screen.findByLabelText(label), 'load', { nativeEvent: {} });
  }

  async function pressShare() {
    await loadPhoto(/^Before photo/);
    await loadPhoto(/^After photo/);
    await pressControl('Share image');
  }

  test('is disabled until both photos have loaded', async () => {
    await renderShareScreen();

    await loadPhoto(/^Before photo/);

    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  });

  test('stops when the client has not agreed', async () => {
    const shareFile = await renderShareScreen();

    await pressShare();
    await pressControl('Not yet');

    expect(shareFile).not.toHaveBeenCalled();
  });

  test('records the consent', async () => {
    const shareFile = await renderShareScreen();

    await pressShare();
    await pressControl('Yes, agreed');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());

    expect((await findRecord(database, 'client', clientId)).photoConsentAt).not.toBeNull();
  });

  test('does not ask again', async () => {
    await setPhotoConsent(database, clientId, true);
    const shareFile = await renderShareScreen();

    await pressShare();

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('consent can be withdrawn on the client card', async () => {
    await setPhotoConsent(database, clientId, true);
    await renderScreen(database, 'ClientCard', { clientId });

    await pressControl('Withdraw consent');
    await pressControl('Yes, withdraw');

    expect((await findRecord(database, 'client', clientId)).photoConsentAt).toBeNull();
  });
});
