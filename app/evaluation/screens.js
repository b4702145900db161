export const EVALUATION_SCREENS = {};
