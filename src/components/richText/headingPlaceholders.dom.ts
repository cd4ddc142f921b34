import type { Node } from '@tiptap/pm/model';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

/** Gives the empty paragraph under a heading the placeholder that the heading's text maps to. */
export function createHeadingPlaceholders(
  doc: Node,
  placeholderByHeading: Record<string, string>
): DecorationSet {
  const placeholders = new Map(Object.entries(placeholderByHeading));
  const decorations: Decoration[] = [];
  doc.forEach((node, offset, index) => {
    const previous = doc.maybeChild(index - 1);
    const placeholder = previous?.type.name === 'heading' && placeholders.get(previous.textContent);
    if (placeholder && node.type.name === 'paragraph' && node.childCount === 0) {
      decorations.push(
        Decoration.node(offset, offset + node.nodeSize, { 'data-heading-placeholder': placeholder })
      );
    }
  });
  return DecorationSet.create(doc, decorations);
}
