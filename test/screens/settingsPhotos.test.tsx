import { buildPhoto } from '@dev/in-memory-server/features/BusinessSettingsFeature';
import { openSettings } from '@test/fixtures/settings';
import { pressControl, screen } from '@test/renderApp';

const photos = ['first', 'second', 'third'].map(buildPhoto);

it('shows the first upload as the cover', async () => {
  await openSettings('photos');

  await pressControl('Add a photo');

  expect(await screen.findByRole('button', { name: 'Cover photo' })).toBeOnTheScreen();
});

it('sends the same photo again after a failed connection', async () => {
  const server = await openSettings('photos');
  server.isReachable = false;
  await pressControl('Add a photo');
  await screen.findByText('No connection, try again');
  server.isReachable = true;

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Cover photo' })).toBeOnTheScreen();
});

it('explains a refused upload', async () => {
  const server = await openSettings('photos');
  server.refuseWith('addBusinessPhoto', 'photo_invalid');

  await pressControl('Add a photo');

  expect(await screen.findByText(/We couldn't read that photo/)).toBeOnTheScreen();
});

it('makes another photo the cover', async () => {
  const server = await openSettings('photos', { photos });

  await pressControl('Photo 3');
  await pressControl('Make it the cover');

  expect(server.listRequests('reorderBusinessPhotos')[0]?.body.photoIds).toEqual([
    'third',
    'first',
    'second',
  ]);
});

it('deletes a photo after a confirmation', async () => {
  const server = await openSettings('photos', { photos });

  await pressControl('Photo 2');
  await pressControl('Delete photo');
  await pressControl('Delete photo');

  expect(server.records.businessSettings.settings.photos).toMatchObject([
    { id: 'first' },
    { id: 'third' },
  ]);
});

it('offers no upload when the gallery is full', async () => {
  await openSettings('photos', { photos: [...'0123456789'].map(buildPhoto) });

  expect(screen.getByText(/Your gallery is full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});
