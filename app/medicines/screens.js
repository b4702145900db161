export const MEDICINES_SCREENS = {};
