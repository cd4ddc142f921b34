.rich-text-editor {
  width: 100%;
}

.rich-text-editor .tiptap {
  min-height: 96px;
  max-height: var(--editor-max-height);
  overflow-y: auto;
  outline: none;
  color: var(--editor-text);
  caret-color: var(--editor-primary);
  font:
    var(--editor-font-size) / 1.4375 Inter_400Regular,
    system-ui,
    sans-serif;
}

.rich-text-editor :is(p, h2, ul, ol, blockquote) {
  margin: 0 0 8px;
}

.rich-text-editor :is(li, blockquote) > p:last-child {
  margin-bottom: 0;
}

.rich-text-editor strong {
  font-family: Inter_700Bold, system-ui, sans-serif;
  font-weight: normal;
}

.rich-text-editor h2 {
  font:
    1.0625em/1.353 Inter_700Bold,
    system-ui,
    sans-serif;
}

.rich-text-editor ul {
  padding-left: 20px;
  list-style: disc;
}

.rich-text-editor ol {
  padding-left: 24px;
  list-style: decimal;
}

.rich-text-editor blockquote {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--editor-quote);
}

.rich-text-editor a {
  color: var(--editor-primary);
  text-decoration: underline;
}

.rich-text-editor .is-editor-empty:first-child::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  color: var(--editor-muted);
  pointer-events: none;
}

.rich-text-editor [data-heading-placeholder] {
  display: flow-root;
}

/* The float gives the paragraph its height; the negative margin keeps the caret at its start. */
.rich-text-editor [data-heading-placeholder]::before {
  content: attr(data-heading-placeholder);
  float: left;
  width: 100%;
  margin-right: -100%;
  color: var(--editor-muted);
  pointer-events: none;
}
