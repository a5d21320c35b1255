import { createElement } from './showSystemDialog';

/** Opens the browser's file chooser, and resolves to the chosen File or to null on cancel. */
export const chooseFile = (accept) =>
  new Promise((resolve) => {
    const input = createElement('input', { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
