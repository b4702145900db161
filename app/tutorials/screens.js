export const TUTORIALS_SCREENS = {};
