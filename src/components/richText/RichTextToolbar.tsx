import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { TEXT_FORMATS, type TextFormat } from './editorBridge';
import { Icon } from '../ui/Icon';

const FORMAT_ICONS: Record<TextFormat, LucideIcon> = {
  bold: Bold,
  italic: Italic,
  heading: Heading2,
  bulletList: List,
  orderedList: ListOrdered,
  blockquote: Quote,
  link: Link,
};

interface RichTextToolbarProps {
  activeFormats: TextFormat[];
  onToggle: (format: TextFormat) => void;
}

export function RichTextToolbar({ activeFormats, onToggle }: RichTextToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="grow-0 border-t border-border"
      contentContainerClassName="py-1"
    >
      {TEXT_FORMATS.map(format => {
        const isActive = activeFormats.includes(format);
        return (
          <Pressable
            key={format}
            role="checkbox"
            aria-label={t(`richText.formats.${format}`)}
            aria-checked={isActive}
            onPress={() => onToggle(format)}
            className={clsx(
              'h-11 w-11 items-center justify-center rounded-control active:opacity-60',
              isActive ? 'bg-primary-tint' : 'bg-surface'
            )}
          >
            <Icon icon={FORMAT_ICONS[format]} color={isActive ? 'primary' : 'muted'} />
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
