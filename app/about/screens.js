import { AboutScreen } from './AboutScreen';

export const ABOUT_SCREENS = { About: AboutScreen };
