import { html, type Html } from './html';
import type {
  RichText,
  RichTextBlock,
  RichTextInline,
  RichTextListItem,
  RichTextMark,
} from './richText';

function applyMark(content: Html, mark: RichTextMark): Html {
  if (mark.type === 'link') return html`<a href="${mark.attrs.href}">${content}</a>`;
  return mark.type === 'bold' ? html`<strong>${content}</strong>` : html`<em>${content}</em>`;
}

function renderNode(node: RichTextBlock | RichTextListItem | RichTextInline): Html {
  switch (node.type) {
    case 'text':
      return (node.marks ?? []).reduce(applyMark, html`${node.text}`);
    case 'hardBreak':
      return html`<br />`;
    case 'paragraph':
      return html`<p>${node.content?.map(renderNode)}</p>`;
    case 'heading':
      return html`<h3>${node.content?.map(renderNode)}</h3>`;
    case 'blockquote':
      return html`<blockquote>${node.content.map(renderNode)}</blockquote>`;
    case 'bulletList':
      return html`<ul>
        ${node.content.map(renderNode)}
      </ul>`;
    case 'orderedList':
      return html`<ol start="${node.attrs?.start ?? 1}">
        ${node.content.map(renderNode)}
      </ol>`;
    case 'listItem':
      return html`<li>${node.content.map(renderNode)}</li>`;
  }
}

export function renderRichTextHtml(document: RichText): Html {
  return html`${document.content.map(renderNode)}`;
}
