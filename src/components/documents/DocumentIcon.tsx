import FileIcon from 'lucide-react-native/icons/file';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';

import { findDocumentFormat } from '../../utils/documentFormats';
import { IconTile } from '../ui/IconTile';

const ICONS = {
  pdf: { icon: FileText, tone: 'danger' },
  docx: { icon: FileText, tone: 'primary' },
  xlsx: { icon: FileSpreadsheet, tone: 'success' },
  pptx: { icon: Presentation, tone: 'warning' },
  other: { icon: FileIcon, tone: 'secondary' },
} as const;

interface DocumentIconProps {
  fileName: string;
  mime?: string;
}

export function DocumentIcon({ fileName, mime }: DocumentIconProps): ReactElement {
  return <IconTile {...ICONS[findDocumentFormat(fileName, mime) ?? 'other']} />;
}
