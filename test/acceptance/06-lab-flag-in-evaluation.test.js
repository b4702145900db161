import { screen } from '@testing-library/react-native';

import { createDiary } from '../support/diary';
import { openEvaluationTab } from '../support/evaluationScreens';
import { createLabValue, storeFinding } from '../support/findings';

test('the Evaluation screen flags CRP 12 mg/L against the range 0–5', async () => {
  const services = await createDiary();
  const crp = createLabValue({ name: 'CRP', value: 12, unit: 'mg/L', refLow: 0, refHigh: 5 });
  await storeFinding(services, { type: 'lab', title: 'Blood test', labValues: [crp] });

  await openEvaluationTab(services);

  expect(await screen.findByText('Lab flagged')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'CRP' })).toBeOnTheScreen();
  expect(screen.getByText('12 mg/L')).toBeOnTheScreen();
  expect(screen.getByText('Above range')).toBeOnTheScreen();
});
