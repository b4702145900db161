import { ConditionScreen } from './ConditionScreen';
import { ModeScreen } from './ModeScreen';
import { OverviewScreen } from './OverviewScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  Overview: OverviewScreen,
  Mode: ModeScreen,
  Condition: ConditionScreen,
};
