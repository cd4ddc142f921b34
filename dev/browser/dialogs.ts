import './dialogs.css';

import type { DialogService } from '../../src/services/device/dialogs';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

export const browserDialogs: DialogService = {
  confirm({ title, message, confirmLabel, cancelLabel }) {
    const form = createElement('form', { method: 'dialog' });
    form.append(
      createElement('button', { textContent: cancelLabel }),
      createElement('button', { textContent: confirmLabel, value: 'confirm' })
    );
    const dialog = createElement('dialog', {
      className: 'preview-dialog',
      role: 'alertdialog',
      ariaLabel: title,
    });
    dialog.append(
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      form
    );
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      };
    });
  },
};
