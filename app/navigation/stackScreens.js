import { AboutScreen } from '../about/AboutScreen';
import { BackupScreen } from '../backup/BackupScreen';
import { DeleteAllScreen } from '../backup/DeleteAllScreen';
import { RestoreScreen } from '../backup/RestoreScreen';
import { CalendarScreen } from '../diary/CalendarScreen';
import { EntryEditorScreen } from '../diary/EntryEditorScreen';
import { ReportScreen } from '../evaluation/ReportScreen';
import { ExportScreen } from '../export/ExportScreen';
import { FindingEditorScreen } from '../findings/FindingEditorScreen';
import { PhotoViewerScreen } from '../findings/PhotoViewerScreen';
import { DoseEditorScreen } from '../medicines/DoseEditorScreen';
import { MedicineEditorScreen } from '../medicines/MedicineEditorScreen';
import { MedicinesScreen } from '../medicines/MedicinesScreen';
import { ModuleEditorScreen } from '../modules/ModuleEditorScreen';
import { ModuleSetupScreen } from '../modules/ModuleSetupScreen';
import { ConditionScreen } from '../onboarding/ConditionScreen';
import { ModeScreen } from '../onboarding/ModeScreen';
import { OverviewScreen } from '../onboarding/OverviewScreen';
import { WelcomeScreen } from '../onboarding/WelcomeScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';
import { ConsentScreen } from '../research/ConsentScreen';
import { ResearchScreen } from '../research/ResearchScreen';
import { SharedDataScreen } from '../research/SharedDataScreen';
import { SearchScreen } from '../search/SearchScreen';
import { TutorialScreen } from '../tutorials/TutorialScreen';
import { TutorialsScreen } from '../tutorials/TutorialsScreen';

/** Maps each route name above the tabs to its screen. */
export const STACK_SCREENS = {
  About: AboutScreen,
  Backup: BackupScreen,
  Calendar: CalendarScreen,
  Condition: ConditionScreen,
  Consent: ConsentScreen,
  DeleteAll: DeleteAllScreen,
  DoseEditor: DoseEditorScreen,
  EntryEditor: EntryEditorScreen,
  Export: ExportScreen,
  FindingEditor: FindingEditorScreen,
  MedicineEditor: MedicineEditorScreen,
  Medicines: MedicinesScreen,
  Mode: ModeScreen,
  ModuleEditor: ModuleEditorScreen,
  ModuleSetup: ModuleSetupScreen,
  Overview: OverviewScreen,
  PhotoViewer: PhotoViewerScreen,
  Reminders: RemindersScreen,
  Report: ReportScreen,
  Research: ResearchScreen,
  Restore: RestoreScreen,
  Search: SearchScreen,
  SharedData: SharedDataScreen,
  Tutorial: TutorialScreen,
  Tutorials: TutorialsScreen,
  Welcome: WelcomeScreen,
};
