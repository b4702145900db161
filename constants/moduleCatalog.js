import { MINUTES_PER_DAY } from './dates';

// Keys and option codes are stored, exported and uploaded: never rename one or change its meaning.
// Labels are in assets/i18n/*/catalog.json. Ranges catch typing errors and are not normal values.

/**
 * @typedef {object} CatalogItem
 * @property {'daily' | 'episode'} scope
 * @property {string} fieldType
 * @property {string} icon A MaterialCommunityIcons name.
 * @property {string} color An accent name of the theme.
 * @property {string} [unit]
 * @property {number} [min]
 * @property {number} [max]
 * @property {number} [maxMinutes] The limit of a duration. Unlike max, it is not stored or editable.
 * @property {string[]} [optionCodes]
 * @property {string} [scaleEnds] The key of the end labels under catalog.scaleEnds.
 * @property {string} [siblingKey] The same measurement in the other unit system.
 * @property {boolean} [isInteger]
 * @property {boolean} [isEpisodeTally] The value counts episodes that have no finding.
 * @property {boolean} [isEvent] A choice that records an event, so it is never copied to a new day.
 */

export const SCALE_RANGE = { min: 0, max: 10 };

const PAIN_LOCATIONS = ['head', 'chest', 'belly', 'back', 'arms', 'legs', 'joints', 'muscles'];
const WEAKNESS_AREAS = ['eyes', 'face', 'throat_or_voice', 'neck', 'arms', 'legs', 'breathing'];

const defineModule = (fieldType, icon, color, details) => ({ fieldType, icon, color, ...details });
const defineScale = (icon, color, scaleEnds = 'intensity') =>
  defineModule('scale', icon, color, { ...SCALE_RANGE, scaleEnds });
const defineCount = (icon, color, max) =>
  defineModule('number', icon, color, { min: 0, max, isInteger: true });
const defineDailyDuration = (icon, color) =>
  defineModule('duration', icon, color, { maxMinutes: MINUTES_PER_DAY });
const defineChoice = (icon, color, optionCodes) =>
  defineModule('choice', icon, color, { optionCodes });
const defineMultichoice = (icon, color, optionCodes) =>
  defineModule('multichoice', icon, color, { optionCodes });
const defineWeight = (details) => defineModule('number', 'scale-bathroom', 'indigo', details);
const defineCelsius = (siblingKey) =>
  defineModule('number', 'thermometer', 'plum', { unit: '°C', min: 30, max: 45, siblingKey });
const defineFahrenheit = (siblingKey) =>
  defineModule('number', 'thermometer', 'plum', { unit: '°F', min: 86, max: 113, siblingKey });

const DAILY_ITEMS = {
  pain: defineScale('lightning-bolt-circle', 'red', 'pain'),
  fatigue: defineScale('battery-30', 'amber', 'fatigue'),
  sleep: defineDailyDuration('weather-night', 'indigo'),
  mood: defineScale('emoticon-outline', 'green', 'mood'),
  episode: defineModule('boolean', 'flash', 'red'),
  medication_taken: defineModule('boolean', 'pill', 'teal'),
  weight_kg: defineWeight({ unit: 'kg', min: 1, max: 400, siblingKey: 'weight_lb' }),
  weight_lb: defineWeight({ unit: 'lb', min: 2, max: 880, siblingKey: 'weight_kg' }),
  temperature_c: defineCelsius('temperature_f'),
  temperature_f: defineFahrenheit('temperature_c'),
  free_note: defineModule('text', 'note-text-outline', 'teal'),
  stress: defineScale('head-alert-outline', 'plum'),
  daily_life_limited: defineScale('home-alert-outline', 'indigo', 'limitation'),
  missed_work_or_school: defineModule('boolean', 'briefcase-off-outline', 'indigo'),
  activity: defineDailyDuration('walk', 'green'),
  eating: defineChoice('silverware-fork-knife', 'green', ['less', 'usual', 'more']),
  pain_location: defineMultichoice('human', 'red', PAIN_LOCATIONS),
  belly_pain: defineScale('stomach', 'red', 'pain'),
  joint_pain: defineScale('bone', 'red', 'pain'),
  stiffness: defineScale('human-cane', 'amber'),
  slipped_joints: defineCount('bone', 'plum', 50),
  nausea: defineScale('emoticon-sick-outline', 'green'),
  gut_trouble: defineScale('stomach', 'green'),
  foggy_thinking: defineScale('weather-fog', 'plum'),
  dizziness_on_standing: defineScale('rotate-3d-variant', 'teal'),
  weakness: defineScale('arm-flex-outline', 'plum'),
  weakness_morning: defineScale('weather-sunset-up', 'teal'),
  weakness_evening: defineScale('weather-sunset-down', 'plum'),
  weakness_areas: defineMultichoice('human', 'indigo', WEAKNESS_AREAS),
  double_vision: defineDailyDuration('eye-outline', 'green'),
  sleepiness: defineScale('sleep', 'amber', 'sleepiness'),
  fell_asleep_at: defineModule('time', 'bed-outline', 'indigo'),
  woke_at: defineModule('time', 'alarm', 'teal'),
  night_wakings: defineCount('sleep-off', 'plum', 30),
  naps: defineCount('sofa-outline', 'green', 20),
  warning_signs: defineModule('boolean', 'alert-outline', 'amber'),
  brief_seizures: { ...defineCount('pulse', 'red', 999), isEpisodeTally: true },
  preventive_medicine: {
    ...defineChoice('shield-plus-outline', 'teal', ['taken', 'missed', 'not_due']),
    isEvent: true,
  },
  painkiller_doses: defineCount('pill-multiple', 'green', 30),
};

const EPISODE_ITEMS = {
  trigger: defineMultichoice('target', 'amber', [
    'stress',
    'infection',
    'injury',
    'exertion',
    'cold',
    'heat',
    'dehydration',
    'cycle',
    'procedure',
    'missed_medicine',
    'unsure',
  ]),
  preceded_by: defineMultichoice('history', 'amber', [
    'infection',
    'medicine_change',
    'stress',
    'exertion',
    'heat',
    'fasting',
    'alcohol',
    'cycle',
  ]),
  episode_pain_location: defineMultichoice('human', 'red', PAIN_LOCATIONS),
  hospital_care: defineModule('boolean', 'hospital-building', 'indigo'),
  help_needed: defineModule('boolean', 'hand-heart-outline', 'teal'),
  injury: defineModule('boolean', 'bandage', 'red'),
  fall: defineModule('boolean', 'slope-downhill', 'red'),
  time_to_relief: defineModule('duration', 'timer-outline', 'green'),
  time_to_recover: defineModule('duration', 'timer-sand', 'green'),
  peak_temperature_c: defineCelsius('peak_temperature_f'),
  peak_temperature_f: defineFahrenheit('peak_temperature_c'),
  body_side: defineChoice('arrow-left-right', 'indigo', ['left', 'right', 'both']),
  swelling_sites: defineMultichoice('human', 'red', [
    'face',
    'lips_or_tongue',
    'throat',
    'belly',
    'arm_or_hand',
    'leg_or_foot',
    'genitals',
  ]),
  seizure_type: defineChoice('brain', 'plum', [
    'tonic_clonic',
    'focal',
    'myoclonic',
    'absence',
    'drop',
    'unsure',
  ]),
  seizure_trigger: defineMultichoice('target', 'amber', [
    'fever',
    'infection',
    'heat',
    'light_or_patterns',
    'excitement',
    'poor_sleep',
    'missed_medicine',
    'unsure',
  ]),
  during_sleep: defineModule('boolean', 'weather-night', 'indigo'),
  episode_weakness_areas: defineMultichoice('human', 'indigo', WEAKNESS_AREAS),
  affected_joints: defineMultichoice('bone', 'plum', [
    'jaw',
    'neck',
    'shoulder',
    'elbow',
    'wrist',
    'fingers',
    'back',
    'hip',
    'knee',
    'ankle',
  ]),
  bleed_sites: defineMultichoice('water', 'red', [
    'ankle',
    'knee',
    'elbow',
    'other_joint',
    'muscles',
    'skin',
    'nose_or_mouth',
    'head',
    'elsewhere',
  ]),
  bleed_cause: defineChoice('target', 'amber', ['spontaneous', 'injury', 'procedure']),
  transfusion: defineModule('boolean', 'blood-bag', 'red'),
  attack_symptoms: defineMultichoice('clipboard-pulse-outline', 'plum', [
    'belly_pain',
    'back_or_limb_pain',
    'nausea',
    'constipation',
    'weakness',
    'racing_heart',
    'confusion',
    'dark_urine',
  ]),
  cataplexy_extent: defineChoice('human', 'plum', ['partial', 'whole_body']),
  emotion_beforehand: defineChoice('emoticon-outline', 'amber', [
    'laughter',
    'excitement',
    'surprise',
    'anger',
    'fear',
    'no_emotion',
  ]),
};

function assignScope(items, scope) {
  return Object.fromEntries(Object.entries(items).map(([key, item]) => [key, { ...item, scope }]));
}

/** @type {Record<string, CatalogItem>} In display order. */
export const MODULE_CATALOG = {
  ...assignScope(DAILY_ITEMS, 'daily'),
  ...assignScope(EPISODE_ITEMS, 'episode'),
};
