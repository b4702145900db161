import { FindingEditorScreen } from './FindingEditorScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const FINDINGS_SCREENS = {
  FindingEditor: FindingEditorScreen,
  PhotoViewer: PhotoViewerScreen,
};
