.preview-dialog {
  width: 300px;
  margin: auto;
  padding: 20px 20px 12px;
  border: none;
  border-radius: 20px;
  background: var(--color-surface);
  color: var(--color-text);
  font:
    15px/21px Inter_400Regular,
    sans-serif;
}

.preview-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.preview-dialog h2 {
  margin: 0 0 8px;
  font:
    17px/23px Inter_600SemiBold,
    sans-serif;
}

.preview-dialog form {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 0 20px;
  margin-top: 12px;
}

.preview-dialog button {
  min-height: 44px;
  outline: none;
  color: var(--color-primary);
  font-family: Inter_600SemiBold, sans-serif;
}
