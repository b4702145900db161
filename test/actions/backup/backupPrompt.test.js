import { dismissBackupPrompt, isBackupDue } from '../../../actions/backup/backupPrompt';
import { createBackupBytes, createFilledDiary } from '../../support/backups';
import { createTestDiary } from '../../support/createTestDiary';

const isDueOn = ({ database }, today) =>
  database.read((connection) => isBackupDue(connection, today));

test('a backup is due 30 days after the first entry', async () => {
  const services = await createFilledDiary();

  expect(await isDueOn(services, '2027-02-12')).toBe(false);
  expect(await isDueOn(services, '2027-02-13')).toBe(true);
});

test('no backup is due for an empty diary', async () => {
  expect(await isDueOn(await createTestDiary(), '2028-01-01')).toBe(false);
});

test('no backup is due when nothing changed since the last one', async () => {
  const services = await createFilledDiary();
  await createBackupBytes(services);

  expect(await isDueOn(services, '2028-01-01')).toBe(false);
});

test('the 30 days count from the first change after a backup', async () => {
  const services = await createFilledDiary();
  await createBackupBytes(services);
  await services.database.write((connection) =>
    connection.runAsync("UPDATE entries SET updated_at = '2027-06-01T10:00:00+02:00'"),
  );

  expect(await isDueOn(services, '2027-06-30')).toBe(false);
  expect(await isDueOn(services, '2027-07-01')).toBe(true);
});

test('a dismissed prompt returns after 30 days', async () => {
  const services = await createFilledDiary();
  services.clock.setNow('2027-06-01T10:00:00+02:00');

  await dismissBackupPrompt(services);

  expect(await isDueOn(services, '2027-06-30')).toBe(false);
  expect(await isDueOn(services, '2027-07-01')).toBe(true);
});
