export const EXPORT_SCREENS = {};
