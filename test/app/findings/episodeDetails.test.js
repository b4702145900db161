import { screen } from '@testing-library/react-native';

import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { enterText, pressButton, pressRadio, setSwitch } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings, storeFindings } from '../../support/findings';
import { openNewFinding, openSavedFinding } from '../../support/findingScreens';
import { pickDateTime } from '../../support/systemUi';

const PULSE_QUESTION = { label: 'Pulse', fieldType: 'number', min: 30, max: 250 };

async function createDiaryWithQuestion() {
  const services = await createDiary({ conditionCode: 'dravet_syndrome' });
  const template = await saveTemplate(services, 'episode', [PULSE_QUESTION]);
  return { services, moduleId: template.modules[0].id };
}

test('an episode is recorded afterwards with its duration, severity, count and answers', async () => {
  const { services, moduleId } = await createDiaryWithQuestion();
  await openNewFinding(services);

  await pressButton(/^Start time/);
  await pickDateTime('06:15');
  await pressRadio('Duration');
  await enterText('Seconds', '40');
  await pressRadio('Severity 7');
  await pressButton('One more');
  await enterText('Pulse', '120');
  await pressButton('Save');

  expect(await readFindings(services)).toMatchObject([
    {
      title: 'Seizure',
      startAt: '2027-01-14T06:15:00+01:00',
      endAt: '2027-01-14T06:15:40+01:00',
      severity: 7,
      episodeCount: 2,
      values: { [moduleId]: 120 },
    },
  ]);
});

test('an invalid answer blocks saving with its message', async () => {
  const { services } = await createDiaryWithQuestion();
  await openNewFinding(services);

  await enterText('Pulse', '999');
  await pressButton('Save');

  expect(screen.getByText('Please enter a value from 30 to 250.')).toBeOnTheScreen();
});

test('the answer to an archived question shows and survives a save', async () => {
  const { services, moduleId } = await createDiaryWithQuestion();
  await storeFindings(services, [{ type: 'episode', title: 'Seizure', values: { custom_1: 120 } }]);
  await saveTemplate(services, 'episode', [{ label: 'Fell', fieldType: 'boolean' }]);
  await openSavedFinding(services, 'Seizure');
  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('120');

  await enterText('Description', 'At school');
  await pressButton('Save');

  expect(await readFindings(services)).toMatchObject([
    { description: 'At school', values: { [moduleId]: 120 } },
  ]);
});

test('changing the type warns that the answers are not saved', async () => {
  const { services } = await createDiaryWithQuestion();
  await openNewFinding(services);
  await enterText('Pulse', '120');

  await pressRadio('Other');

  expect(screen.getByText(/only saved with an episode/)).toBeOnTheScreen();
});

test('a question switched on from the editor appears beside the typed input', async () => {
  const { services } = await createDiaryWithQuestion();
  await openNewFinding(services);
  await enterText('Pulse', '120');

  await pressButton('Edit these questions');
  await setSwitch(/^Injury/, true);
  await pressButton('Save');

  expect(await screen.findByLabelText('Pulse')).toHaveDisplayValue('120');
  expect(screen.getByText(/^Injury/)).toBeOnTheScreen();
});
