import { ExportScreen } from './ExportScreen';

export const EXPORT_SCREENS = { Export: ExportScreen };
