import type { RichText, RichTextBlock, RichTextInline } from '@kvist/contract/richText';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { TextLink } from './TextLink';
import { FONTS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

function getFontFamily(markTypes: string[]): string | undefined {
  if (markTypes.includes('bold'))
    return markTypes.includes('italic') ? FONTS.boldItalic : FONTS.bold;
  return markTypes.includes('italic') ? FONTS.italic : undefined;
}

function Inline({ node }: { node: RichTextInline }): ReactNode {
  if (node.type === 'hardBreak') return '\n';
  const marks = node.marks ?? [];
  const fontFamily = getFontFamily(marks.map(mark => mark.type));
  const text = fontFamily ? <Text style={{ fontFamily }}>{node.text}</Text> : node.text;
  const link = marks.find(mark => mark.type === 'link');
  return link ? <TextLink href={link.attrs.href}>{text}</TextLink> : text;
}

function renderBlocks(blocks: RichTextBlock[]): ReactElement[] {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

function Block({ block }: { block: RichTextBlock }): ReactElement {
  if (block.type === 'paragraph' || block.type === 'heading') {
    const isHeading = block.type === 'heading';
    return (
      <AppText
        selectable
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'heading' : 'body'}
      >
        {block.content?.map((node, index) => (
          <Inline key={index} node={node} />
        ))}
      </AppText>
    );
  }
  if (block.type === 'blockquote') {
    return (
      <View className="gap-2 rounded-control bg-accent-tint px-3.5 py-3">
        {renderBlocks(block.content)}
      </View>
    );
  }
  return (
    <View role="list" className="gap-1">
      {block.content.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <AppText>
            {block.type === 'orderedList' ? `${(block.attrs?.start ?? 1) + index}.` : '•'}
          </AppText>
          <View className="flex-1 gap-1">{renderBlocks(item.content)}</View>
        </View>
      ))}
    </View>
  );
}

export function RichTextView({ document }: { document: RichText }): ReactElement {
  return <View className="gap-2">{renderBlocks(document.content)}</View>;
}
