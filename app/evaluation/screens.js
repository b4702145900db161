import { ReportScreen } from './ReportScreen';

export const EVALUATION_SCREENS = { Report: ReportScreen };
