/** The finding types in display order. The label of a type is t(`findings.types.${type}`). */
export const FINDING_TYPES = {
  episode: { icon: 'flash', color: 'red' },
  visit: { icon: 'stethoscope', color: 'indigo' },
  lab: { icon: 'test-tube', color: 'teal' },
  imaging: { icon: 'radiology-box-outline', color: 'plum' },
  other: { icon: 'note-text-outline', color: 'green' },
};

/** One-tap titles by type. The text of a code is t(`findings.titleSuggestions.${code}`). */
export const TITLE_SUGGESTIONS = {
  visit: ['checkUp', 'emergency', 'hospital'],
  lab: ['blood', 'urine'],
  imaging: ['ultrasound', 'mri', 'xRay'],
};

/** The icon and color of a diary entry in a list that also holds findings. */
export const ENTRY_APPEARANCE = { icon: 'book-open-variant', color: 'green' };
