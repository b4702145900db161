export const ABOUT_SCREENS = {};
