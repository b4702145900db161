export const FINDINGS_SCREENS = {};
