import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Volleyball from 'lucide-react-native/icons/volleyball';

import type { Tone } from './tokens';

interface SubjectStyle {
  icon: LucideIcon;
  tone: Tone;
}

const SUBJECT_STYLES: [RegExp, SubjectStyle][] = [
  [/^(svenska|swedish|modersmål)/i, { icon: BookOpen, tone: 'accent' }],
  [/^(matematik|matte|math)/i, { icon: Calculator, tone: 'primary' }],
  [/^(engelska|english|spanska|tyska|franska)/i, { icon: Globe, tone: 'secondary' }],
  [/^(no$|science|biologi|fysik|kemi|teknik)/i, { icon: FlaskConical, tone: 'success' }],
  [/^(so$|social|histor|geogra|religion|samhäll)/i, { icon: Landmark, tone: 'warning' }],
  [/^(bild|art$|slöjd)/i, { icon: Palette, tone: 'danger' }],
  [/^musi/i, { icon: Music, tone: 'accent' }],
  [/^(idrott|sport)/i, { icon: Volleyball, tone: 'success' }],
];

/** A subject is free text, so an unknown one gets a neutral style. */
export function getSubjectStyle(subject: string): SubjectStyle {
  const [, style] = SUBJECT_STYLES.find(([pattern]) => pattern.test(subject)) ?? [];
  return style ?? { icon: ClipboardCheck, tone: 'primary' };
}
