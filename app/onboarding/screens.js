export const ONBOARDING_SCREENS = {};
