import { dismissBackupPrompt, isBackupDue } from '../../../actions/backup/backupPrompt';
import { createBackupBytes, createFilledDiary } from '../../support/backups';
import { createTestDiary } from '../../support/createTestDiary';

function isDueAt(services, timestamp) {
  services.clock.setNow(timestamp);
  return services.database.read((connection) => isBackupDue(connection, services.clock));
}

test('a backup is due 30 days after the first entry', async () => {
  const services = await createFilledDiary();

  expect(await isDueAt(services, '2027-02-13T09:59:00+01:00')).toBe(false);
  expect(await isDueAt(services, '2027-02-13T10:00:00+01:00')).toBe(true);
});

test('no backup is due for an empty diary', async () => {
  expect(await isDueAt(await createTestDiary(), '2028-01-01T10:00:00+01:00')).toBe(false);
});

test('no backup is due when nothing changed since the last one', async () => {
  const services = await createFilledDiary();
  await createBackupBytes(services);

  expect(await isDueAt(services, '2028-01-01T10:00:00+01:00')).toBe(false);
});

test('the 30 days count from the first change after a backup', async () => {
  const services = await createFilledDiary();
  await createBackupBytes(services);
  await services.database.write((connection) =>
    connection.runAsync("UPDATE entries SET updated_at = '2027-06-01T10:00:00+02:00'"),
  );

  expect(await isDueAt(services, '2027-06-30T10:00:00+02:00')).toBe(false);
  expect(await isDueAt(services, '2027-07-01T10:00:00+02:00')).toBe(true);
});

test('a dismissed prompt returns after 30 days', async () => {
  const services = await createFilledDiary();
  services.clock.setNow('2027-06-01T10:00:00+02:00');

  await dismissBackupPrompt(services);

  expect(await isDueAt(services, '2027-06-30T10:00:00+02:00')).toBe(false);
  expect(await isDueAt(services, '2027-07-01T10:00:00+02:00')).toBe(true);
});
