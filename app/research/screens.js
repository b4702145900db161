import { ConsentScreen } from './ConsentScreen';
import { ResearchScreen } from './ResearchScreen';
import { SharedDataScreen } from './SharedDataScreen';

export const RESEARCH_SCREENS = {
  Consent: ConsentScreen,
  Research: ResearchScreen,
  SharedData: SharedDataScreen,
};
