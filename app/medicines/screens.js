import { DoseEditorScreen } from './DoseEditorScreen';
import { MedicineEditorScreen } from './MedicineEditorScreen';
import { MedicinesScreen } from './MedicinesScreen';

export const MEDICINES_SCREENS = {
  Medicines: MedicinesScreen,
  MedicineEditor: MedicineEditorScreen,
  DoseEditor: DoseEditorScreen,
};
