import {
  getConditionLabel,
  getEpisodeName,
  listMissingStarterKeys,
} from '../../../lib/modules/conditions';
import { createLocalization } from '../../support/localization';

const { t } = createLocalization();

test.each([
  ['dravet_syndrome', null, 'Dravet syndrome'],
  ['other', 'Fabry disease', 'Fabry disease'],
  ['undiagnosed', null, 'Not diagnosed yet'],
  [null, null, null],
])('getConditionLabel of %s and %s is %s', (conditionCode, conditionLabel, expected) => {
  expect(getConditionLabel({ conditionCode, conditionLabel }, t)).toBe(expected);
});

test.each([
  ['dravet_syndrome', 'Seizure'],
  ['other', 'Episode'],
  [null, 'Episode'],
])('getEpisodeName of %s is %s', (conditionCode, expected) => {
  expect(getEpisodeName({ conditionCode }, t)).toBe(expected);
});

describe('listMissingStarterKeys', () => {
  const parameters = {
    conditionCode: 'familial_mediterranean_fever',
    scope: 'episode',
    activeKeys: [],
  };

  test.each([
    ['US', 'peak_temperature_f'],
    ['DE', 'peak_temperature_c'],
    [null, 'peak_temperature_c'],
  ])('gives region %s the key %s', (regionCode, expectedKey) => {
    expect(listMissingStarterKeys({ ...parameters, regionCode })[0]).toBe(expectedKey);
  });

  test('omits a measurement that is active in the other unit', () => {
    const activeKeys = ['peak_temperature_f', 'trigger'];

    expect(listMissingStarterKeys({ ...parameters, regionCode: 'DE', activeKeys })).toEqual([
      'episode_pain_location',
    ]);
  });
});
