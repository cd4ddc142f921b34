import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const DOCUMENT_SCREENS = {
  DocumentViewer: { component: DocumentViewerScreen },
} satisfies Partial<ScreenDefinitions>;
