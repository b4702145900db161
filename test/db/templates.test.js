import { listOrderedModules } from '../../db/templates';
import { saveTemplate } from '../../dev/scenarios/saveTemplate';
import { createDiary } from '../support/diary';

test('listOrderedModules follows the current templates, and lists archived modules last', async () => {
  const services = await createDiary({ dailyItems: ['pain', 'fatigue', 'mood'] });
  await saveTemplate(services, 'episode', ['hospital_care', 'trigger']);
  await saveTemplate(services, 'daily', ['sleep', 'mood', 'fatigue']);

  const modules = await services.database.read(listOrderedModules);

  expect(modules.map((module) => module.key)).toEqual([
    'sleep',
    'mood',
    'fatigue',
    'hospital_care',
    'trigger',
    'pain',
  ]);
});
