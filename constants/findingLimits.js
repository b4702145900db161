export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_EPISODE_COUNT = 999;
export const MAX_LAB_NAME_LENGTH = 60;
export const MAX_LAB_UNIT_LENGTH = 30;
