import { render, screen } from '@testing-library/react-native';

import { createDatabase } from '../../db/createDatabase';
import { createTestServices } from '../support/createTestServices';
import { pickDateTime, pressDialogButton } from '../support/systemUi';

test('a database keeps its rows for the next connection', async () => {
  const { openConnection } = createTestServices();
  const database = await createDatabase(await openConnection('test.db'));
  await database.write((connection) =>
    connection.execAsync('CREATE TABLE items (id); INSERT INTO items VALUES (7)'),
  );
  await database.close();

  const connection = await openConnection('test.db');

  expect(await connection.getAllAsync('SELECT id FROM items')).toEqual([{ id: 7 }]);
});

test('a dialog resolves with the id of the pressed button', async () => {
  const { choose, DialogHost } = createTestServices().dialogs;
  const choice = choose({ title: 'Delete?', buttons: [{ id: 'delete', label: 'Delete' }] });
  render(<DialogHost />);

  await pressDialogButton('Delete');

  expect(await choice).toBe('delete');
});

test('the picker refuses a date after maximumDate', async () => {
  const { DateTimePicker } = createTestServices();
  render(<DateTimePicker mode="date" value="2027-01-14" maximumDate="2027-01-14" title="Date" />);

  await pickDateTime('2027-01-15');

  expect(screen.getByRole('button', { name: 'OK' })).toBeDisabled();
});

test('the cipher decrypts what it encrypted', async () => {
  const { cipher } = createTestServices();
  const key = await cipher.deriveKey('secret', Uint8Array.of(1), { N: 2, r: 8, p: 1 });
  const sealed = await cipher.encrypt(key, Uint8Array.of(1, 2, 3), Uint8Array.of(9));

  expect(await cipher.decrypt(key, sealed, Uint8Array.of(9))).toEqual(Uint8Array.of(1, 2, 3));
});

test('a shared file keeps its byte order mark', async () => {
  const { files, shareSheet } = createTestServices();
  const uri = await files.writeText('exports', 'a.csv', '\uFEFFÜbel');

  await shareSheet.shareFile(uri, { mimeType: 'text/csv', title: 'a' });

  expect(shareSheet.sharedFiles[0].text).toBe('\uFEFFÜbel');
});
