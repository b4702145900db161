import { TutorialScreen } from './TutorialScreen';
import { TutorialsScreen } from './TutorialsScreen';

export const TUTORIALS_SCREENS = { Tutorials: TutorialsScreen, Tutorial: TutorialScreen };
