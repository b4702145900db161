export const MODULES_SCREENS = {};
