export const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Shows what a phone's system UI would, and resolves to the pressed button's label or ''. */
export const showSystemDialog = ({ title, elements = [], buttonLabels = ['Close'] }) =>
  new Promise((resolve) => {
    const form = createElement('form', { method: 'dialog' });
    form.append(
      ...buttonLabels.map((label) => createElement('button', { value: label, textContent: label })),
    );
    const dialog = createElement('dialog', { className: 'system-dialog', ariaLabel: title });
    dialog.append(createElement('h2', { textContent: title }), ...elements, form);
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
