import { screen } from '@testing-library/react-native';

import { saveDose } from '../../../actions/medicines/saveDose';
import { saveMedicine } from '../../../actions/medicines/saveMedicine';
import { listDoses } from '../../../db/doses';
import { listMedicines } from '../../../db/medicines';
import { enterText, pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { openNewFinding } from '../../support/findingScreens';
import { renderApp } from '../../support/renderApp';

const EARLIER_EPISODE = {
  id: 'earlier',
  type: 'episode',
  title: 'Seizure',
  startAt: '2027-01-02T07:00:00+01:00',
};

/** Midazolam was taken on an earlier episode, and the regular Clobazam after it. */
async function createTreatedDiary({ endDate = null } = {}) {
  const services = await createDiary({
    conditionCode: 'dravet_syndrome',
    findings: [EARLIER_EPISODE],
  });
  const dosage = { amount: 5, unit: 'mg', frequency: '', startDate: '2026-06-01', endDate: null };
  await saveMedicine(services, { name: 'Clobazam', kind: 'regular', dosages: [dosage] });
  await saveMedicine(services, {
    name: 'Midazolam',
    kind: 'as_needed',
    dosages: [{ ...dosage, endDate }],
  });

  const medicines = await services.database.read(listMedicines);
  const storeDose = (name, fields) =>
    saveDose(services, {
      medicineId: medicines.find((medicine) => medicine.name === name).id,
      unit: 'mg',
      ...fields,
    });
  await storeDose('Midazolam', {
    amount: 7.5,
    findingId: 'earlier',
    takenAt: '2027-01-02T07:05:00+01:00',
  });
  await storeDose('Clobazam', { amount: 5, takenAt: '2027-01-13T20:00:00+01:00' });
  return services;
}

async function startEpisode(services) {
  await renderApp({ services });
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Ended' });
  services.clock.setNow('2027-01-14T10:00:01+01:00');
  return services;
}

async function readNewestRecords(services) {
  const [episode] = await readFindings(services);
  return { episode, dose: (await services.database.read(listDoses)).at(-1) };
}

test('one tap on the ongoing card repeats the dose last taken on an episode', async () => {
  const services = await startEpisode(await createTreatedDiary());

  await pressButton('Taken now: Midazolam 7.5 mg');

  const { episode, dose } = await readNewestRecords(services);
  expect(dose).toMatchObject({ medicineName: 'Midazolam', amount: 7.5, findingId: episode.id });
});

test('the ongoing card lists the time of a dose, and opens it for the lot number', async () => {
  const services = await startEpisode(await createTreatedDiary());
  await pressButton('Taken now: Midazolam 7.5 mg');

  await pressButton(/Taken 10:00/);
  await enterText('Lot number (optional)', 'A7');
  await pressButton('Save');

  const { dose } = await readNewestRecords(services);
  expect(dose).toMatchObject({ takenAt: '2027-01-14T10:00:01+01:00', lotNumber: 'A7' });
});

test('the ongoing card does not offer a stopped medicine', async () => {
  await startEpisode(await createTreatedDiary({ endDate: '2027-01-10' }));

  expect(screen.queryByRole('button', { name: /^Taken now/ })).toBeNull();
});

test('the dose editor of an episode preselects the as-needed medicine', async () => {
  await startEpisode(await createTreatedDiary());

  await pressButton('Medicine taken');

  expect(await screen.findByRole('button', { name: 'Medicine: Midazolam' })).toBeOnTheScreen();
});

test('"Taken now" is disabled once a lot number is typed', async () => {
  await startEpisode(await createTreatedDiary());
  await pressButton('Medicine taken');

  await enterText('Lot number (optional)', 'A7');

  expect(screen.getByRole('button', { name: 'Taken now: Midazolam 7.5 mg' })).toBeDisabled();
});

test('a medicine that is added from an episode defaults to as needed', async () => {
  await startEpisode(await createDiary());
  await pressButton('Medicine taken');

  await pressButton('Add a medicine');

  expect(await screen.findByRole('radio', { name: 'As needed' })).toBeChecked();
});

test('a new episode is saved and gets a dose without being opened again', async () => {
  const services = await createTreatedDiary();
  await openNewFinding(services);
  await enterText('Title', 'At school');

  await pressButton('Save and record a dose');
  await screen.findByLabelText('Lot number (optional)');
  await pressButton('Save');

  const { episode, dose } = await readNewestRecords(services);
  expect(episode).toMatchObject({ id: dose.findingId, title: 'At school' });
  expect(
    await screen.findByRole('button', { name: /^At school,.*Medicine taken/ }),
  ).toBeOnTheScreen();
});
