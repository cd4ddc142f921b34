import type { DriveProviderName } from '@kvist/contract/drives';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import type { Tone } from '../../theme/tokens';

export const DRIVE_ICONS: Record<DriveProviderName, { icon: LucideIcon; tone: Tone }> = {
  google: { icon: HardDrive, tone: 'success' },
  microsoft: { icon: Cloud, tone: 'primary' },
};
