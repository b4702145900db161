import { ModuleEditorScreen } from './ModuleEditorScreen';
import { ModuleSetupScreen } from './ModuleSetupScreen';

export const MODULES_SCREENS = { ModuleSetup: ModuleSetupScreen, ModuleEditor: ModuleEditorScreen };
