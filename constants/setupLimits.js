export const MAX_LABEL_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;
export const MAX_CONDITION_NAME_LENGTH = 120;
