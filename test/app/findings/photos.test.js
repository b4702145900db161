import { fireEventAsync, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { openNewFinding, openSavedFinding } from '../../support/findingScreens';
import { flushPromises, renderApp, restartApp, setAppState } from '../../support/renderApp';
import { pressDialogButton } from '../../support/systemUi';

async function createDiaryWithPhotos() {
  const attachments = ['a', 'b'].map((id) => ({ id, fileName: `${id}.jpg` }));
  const services = await createDiary({ findings: [{ attachments }] });
  for (const { fileName } of attachments) await services.files.createFile('photos', fileName);
  return services;
}

async function confirmButton(name, answer) {
  await pressButton(name);
  await pressDialogButton(answer);
}

test('a picker that returns six photos adds five and explains the limit', async () => {
  const services = await createDiary();
  const { pickPhotos } = services.photoPicker;
  services.photoPicker.setSelectionCount(6);
  services.photoPicker.pickPhotos = () => pickPhotos(6);
  await openNewFinding(services);

  await pressButton('Choose photos');

  expect(await services.files.list('photos')).toHaveLength(5);
  expect(screen.getByText(/^A finding holds up to 5 photos/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Take|Choose) photo/ })).toBeNull();
});

test('discarding a new finding removes its photo file', async () => {
  const services = await createDiary();
  await openNewFinding(services);
  await pressButton('Take photo');

  await confirmButton('Back', 'Discard changes');

  expect(await services.files.list('photos')).toEqual([]);
});

test('a photo that arrives after the editor was left is not kept', async () => {
  const services = await createDiary();
  const uris = await services.photoPicker.takePhoto();
  let deliverUris;
  services.photoPicker.takePhoto = () => new Promise((resolve) => (deliverUris = resolve));
  await openNewFinding(services);
  await pressButton('Take photo');
  await pressButton('Back');

  deliverUris(uris);
  await flushPromises();

  expect(await services.files.list('photos')).toEqual([]);
});

test('a photo survives a failed save and is stored by the next one', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createDiary();
  await openNewFinding(services);
  await pressButton('Take photo');
  services.databaseFaults.shouldFailWrites = true;
  await confirmButton('Save', 'OK');
  services.databaseFaults.shouldFailWrites = false;

  await pressButton('Save');

  const [{ attachments }] = await readFindings(services);
  expect(await services.files.list('photos')).toEqual([attachments[0].fileName]);
});

test('a failed import shows a message and leaves no file', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createDiary();
  await openNewFinding(services);
  services.photoPicker.setSelectionCount(2);
  // Two temporary files and the first import succeed.
  services.files.failWrites(3);

  await pressButton('Choose photos');
  expect(screen.getByText('The photo could not be added')).toBeOnTheScreen();
  await pressDialogButton('OK');
  await pressButton('Back');

  expect(await services.files.list('photos')).toEqual([]);
});

test('a removed photo is deleted on Save', async () => {
  const services = await createDiaryWithPhotos();
  await openSavedFinding(services, 'Check-up');
  await confirmButton('Remove photo 1', 'Remove');

  await pressButton('Save');

  expect(await services.files.list('photos')).toEqual(['b.jpg']);
});

test('a removed photo stays when the change is discarded', async () => {
  const services = await createDiaryWithPhotos();
  await openSavedFinding(services, 'Check-up');
  await confirmButton('Remove photo 1', 'Remove');

  await confirmButton('Back', 'Discard changes');

  expect(await services.files.list('photos')).toEqual(['a.jpg', 'b.jpg']);
});

test('photos are deleted with their finding', async () => {
  const services = await createDiaryWithPhotos();
  await openSavedFinding(services, 'Check-up');

  await confirmButton('Delete finding', 'Delete');

  expect(await services.files.list('photos')).toEqual([]);
});

test('a launch removes only the unreferenced photo files', async () => {
  const services = await createDiaryWithPhotos();
  await services.files.createFile('photos', 'orphan.jpg');

  await renderApp({ services });

  expect(await services.files.list('photos')).toEqual(['a.jpg', 'b.jpg']);
});

test('the input and all photos return when the process ends while the camera is open', async () => {
  const services = await createDiary();
  await openNewFinding(services, 'Lab result');
  await enterText('Title', 'Blood test');
  await pressButton('Choose photos');
  services.photoPicker.takePhoto = () => new Promise(() => {});
  await pressButton('Take photo');
  services.photoPicker.setPendingCount(1);

  await restartApp(services);
  await pressButton('Save');

  const [{ title, attachments }] = await readFindings(services);
  expect([title, attachments.length]).toEqual(['Blood test', 2]);
  expect(await services.files.list('photos')).toEqual(attachments.map(({ fileName }) => fileName));
});

test('a denied camera permission hides only the camera button and links to the settings', async () => {
  const services = await createDiary();
  const openAppSettings = jest.spyOn(services.systemSettings, 'openAppSettings');
  services.photoPicker.setPromptAnswer('denied');
  await openNewFinding(services);

  await pressButton('Take photo');
  await pressButton('Open phone settings');

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose photos' })).toBeOnTheScreen();
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('the camera button returns once the permission is granted in the settings', async () => {
  const services = await createDiary();
  services.photoPicker.setPermission('denied');
  await openNewFinding(services);

  services.photoPicker.setPermission('granted');
  await setAppState(services, 'active');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a photo that fails to load shows a placeholder', async () => {
  await openSavedFinding(await createDiaryWithPhotos(), 'Check-up');

  await fireEventAsync(screen.getAllByTestId('photo')[0], 'error', { nativeEvent: {} });

  expect(screen.getByText('Photo not on this phone')).toBeOnTheScreen();
});

test('the viewer steps to the last photo', async () => {
  await openSavedFinding(await createDiaryWithPhotos(), 'Check-up');
  await pressButton('Photo 1 of 2');

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});
