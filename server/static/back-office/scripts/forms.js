// Behavior that all forms share.
import { addDelegatedListener, getAncestor, getDescendant } from './dom.js';

/** @param {Element} element A form or one of its descendants. */
export function markUnsaved(element) {
  getAncestor(element, 'form').toggleAttribute('data-unsaved', true);
}

function resetBusyForms() {
  for (const form of document.forms) form.removeAttribute('aria-busy');
}

addDelegatedListener('input', 'form', HTMLFormElement, markUnsaved);

addDelegatedListener('change', '[data-submit-on-change]', HTMLSelectElement, (select) => {
  select.form?.requestSubmit();
});

addDelegatedListener('change', '.file-picker input', HTMLInputElement, (input) => {
  const fileNames = Array.from(input.files ?? [], (file) => file.name);
  const picker = getAncestor(input, '.file-picker');
  getDescendant(picker, '.file-names').textContent = fileNames.join(', ');
});

// The server closes the connection on a larger upload, and a browser may then show no page at all.
addDelegatedListener('change', '[data-max-file-megabytes] input', HTMLInputElement, (input) => {
  if (!input.files) return;
  const maxMegabytes = Number(getAncestor(input, 'form').dataset.maxFileMegabytes);
  const isTooLarge = Array.from(input.files).some((file) => file.size > maxMegabytes * 2 ** 20);
  input.setCustomValidity(isTooLarge ? `Файл больше ${maxMegabytes} МБ.` : '');
  input.reportValidity();
});

// A second click must not submit again while the first request is running.
addDelegatedListener('submit', 'form[method=post]', HTMLFormElement, (form, event) => {
  if (event.submitter?.matches('[formmethod=dialog]')) return;
  if (form.hasAttribute('aria-busy')) event.preventDefault();
  form.setAttribute('aria-busy', 'true');
});

window.addEventListener('pageshow', resetBusyForms);
if ('navigation' in window && window.navigation instanceof EventTarget) {
  // The specialist pressed the browser's Stop button.
  window.navigation.addEventListener('navigateerror', resetBusyForms);
}

window.addEventListener('beforeunload', (event) => {
  if (!document.querySelector('form[data-warn-unsaved][data-unsaved]:not([aria-busy])')) return;
  event.preventDefault();
  // If the specialist stays on the page, the form whose submission was cancelled must work again.
  resetBusyForms();
});

const firstInvalidField = document.querySelector('[aria-invalid]');
if (firstInvalidField instanceof HTMLElement) {
  markUnsaved(firstInvalidField);
  firstInvalidField.focus();
}
