/** The parts of the report that the user can leave out, in the order of the options screen. */
export const REPORT_SECTIONS = {
  episodes: { icon: 'flash' },
  medicines: { icon: 'pill' },
  labs: { icon: 'test-tube' },
  statistics: { icon: 'table' },
  charts: { icon: 'chart-line' },
  findings: { icon: 'clipboard-pulse-outline' },
  notes: { icon: 'note-text-outline' },
};

export const MAX_QUESTION_COUNT = 3;
export const MAX_QUESTION_LENGTH = 200;
export const MAX_PATIENT_NAME_LENGTH = 80;
export const REPORT_MARGIN_POINTS = 36;
