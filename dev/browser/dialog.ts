import './dialog.css';

interface PreviewDialog {
  element: HTMLDialogElement;
  /** The value of the button that closed the dialog, or an empty string after Escape. */
  returnValue: Promise<string>;
}

/** Stands in for UI that the OS draws. `buttonLabels` maps each button's value to its label. */
export function openDialog(title: string, buttonLabels: Record<string, string>): PreviewDialog {
  const form = Object.assign(document.createElement('form'), {method: 'dialog'});
  form.append(Object.assign(document.createElement('h2'), {textContent: title}));
  for (const [value, textContent] of Object.entries(buttonLabels)) {
    form.append(Object.assign(document.createElement('button'), {value, textContent}));
  }
  const element = Object.assign(document.createElement('dialog'), {className: 'preview-dialog', ariaLabel: title});
  element.append(form);
  document.body.append(element);
  element.showModal();
  const returnValue = new Promise<string>(resolve => {
    element.addEventListener('close', () => {
      element.remove();
      resolve(element.returnValue);
    });
  });
  return {element, returnValue};
}
