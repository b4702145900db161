export const RESEARCH_SCREENS = {};
