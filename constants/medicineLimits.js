export const MAX_MEDICINE_NAME_LENGTH = 80;
export const MAX_DOSE_UNIT_LENGTH = 20;
export const MAX_FREQUENCY_LENGTH = 60;
export const MAX_LOT_NUMBER_LENGTH = 40;
