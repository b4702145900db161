// Model-written from public descriptions and reviewed by no clinician.
// ORPHA codes: Orphanet, https://www.orpha.net, CC BY 4.0.

/**
 * @typedef {object} StarterSet
 * @property {number | null} orphaCode
 * @property {string} episodeName The key under catalog.episodeNames.
 * @property {{daily: string[], episode: string[]}} moduleKeys Catalog keys by scope. A measurement
 *   is listed by its metric key and replaced by the region's.
 */

/** @type {StarterSet} */
export const GENERAL_STARTER_SET = {
  orphaCode: null,
  episodeName: 'episode',
  moduleKeys: { daily: ['pain', 'fatigue', 'sleep', 'mood', 'medication_taken'], episode: [] },
};

/** @type {Record<string, StarterSet>} By condition code. */
export const STARTER_SETS = {
  hereditary_angioedema: {
    orphaCode: 91378,
    episodeName: 'attack',
    moduleKeys: {
      daily: [
        'episode',
        'warning_signs',
        'belly_pain',
        'daily_life_limited',
        'stress',
        'preventive_medicine',
      ],
      episode: ['swelling_sites', 'trigger', 'time_to_relief'],
    },
  },
  dravet_syndrome: {
    orphaCode: 33069,
    episodeName: 'seizure',
    moduleKeys: {
      daily: [
        'episode',
        'brief_seizures',
        'temperature_c',
        'sleep',
        'sleepiness',
        'eating',
        'medication_taken',
      ],
      episode: ['seizure_type', 'during_sleep', 'seizure_trigger', 'time_to_recover', 'injury'],
    },
  },
  myasthenia_gravis: {
    orphaCode: 589,
    episodeName: 'worsening',
    moduleKeys: {
      daily: [
        'weakness_morning',
        'weakness_evening',
        'fatigue',
        'weakness_areas',
        'double_vision',
        'episode',
      ],
      episode: ['episode_weakness_areas', 'preceded_by', 'hospital_care'],
    },
  },
  familial_mediterranean_fever: {
    orphaCode: 342,
    episodeName: 'attack',
    moduleKeys: {
      daily: [
        'pain',
        'pain_location',
        'temperature_c',
        'episode',
        'medication_taken',
        'missed_work_or_school',
      ],
      episode: ['peak_temperature_c', 'episode_pain_location', 'trigger'],
    },
  },
  hypermobile_eds: {
    orphaCode: 285,
    episodeName: 'flare',
    moduleKeys: {
      daily: [
        'pain',
        'fatigue',
        'foggy_thinking',
        'dizziness_on_standing',
        'gut_trouble',
        'slipped_joints',
        'sleep',
        'episode',
      ],
      episode: ['affected_joints', 'body_side', 'help_needed'],
    },
  },
  haemophilia_a: {
    orphaCode: 98878,
    episodeName: 'bleed',
    moduleKeys: {
      daily: [
        'preventive_medicine',
        'episode',
        'joint_pain',
        'stiffness',
        'activity',
        'missed_work_or_school',
      ],
      episode: ['bleed_sites', 'body_side', 'bleed_cause'],
    },
  },
  sickle_cell_anaemia: {
    orphaCode: 232,
    episodeName: 'pain_crisis',
    moduleKeys: {
      daily: [
        'pain',
        'pain_location',
        'fatigue',
        'episode',
        'painkiller_doses',
        'medication_taken',
        'temperature_c',
      ],
      episode: ['episode_pain_location', 'trigger', 'hospital_care', 'transfusion'],
    },
  },
  acute_intermittent_porphyria: {
    orphaCode: 79276,
    episodeName: 'attack',
    moduleKeys: {
      daily: ['pain', 'nausea', 'fatigue', 'weakness', 'eating', 'episode'],
      episode: ['attack_symptoms', 'preceded_by', 'hospital_care'],
    },
  },
  narcolepsy_type_1: {
    orphaCode: 2073,
    episodeName: 'cataplexy',
    moduleKeys: {
      daily: ['sleepiness', 'fell_asleep_at', 'woke_at', 'night_wakings', 'naps', 'episode'],
      episode: ['cataplexy_extent', 'emotion_beforehand', 'fall'],
    },
  },
  other: GENERAL_STARTER_SET,
  undiagnosed: GENERAL_STARTER_SET,
};
