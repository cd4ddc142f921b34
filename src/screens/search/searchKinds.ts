import type { SearchKind } from '@kvist/contract/search';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sprout from 'lucide-react-native/icons/sprout';

import type { Scope } from '../../hooks/scope';
import type { Tone } from '../../theme/tokens';

export const KIND_APPEARANCES: Record<
  Exclude<SearchKind, 'person'>,
  { icon: LucideIcon; tone: Tone }
> = {
  blog: { icon: Images, tone: 'primary' },
  log: { icon: Sprout, tone: 'success' },
  plan: { icon: ClipboardList, tone: 'accent' },
  assignment: { icon: ClipboardCheck, tone: 'primary' },
  homework: { icon: NotebookPen, tone: 'warning' },
  weeklyLetter: { icon: Mail, tone: 'primary' },
  message: { icon: MessageCircle, tone: 'secondary' },
  broadcast: { icon: Megaphone, tone: 'warning' },
};

export function listSearchKinds({ school, isStaff }: Scope): SearchKind[] {
  const schoolKinds: SearchKind[] =
    school.kind === 'preschool' ? ['blog'] : ['assignment', 'homework'];
  const staffKinds: SearchKind[] = isStaff ? ['broadcast', 'person'] : [];
  return [...schoolKinds, 'log', 'plan', 'weeklyLetter', 'message', ...staffKinds];
}
