// Behavior that every page shares. Markup opts in through data attributes.

/** Calls `handler` with the element that matches `selector` and contains the event's target. */
export function addDelegatedListener(eventType, selector, handler) {
  document.addEventListener(eventType, (event) => {
    const element = event.target.closest(selector);
    if (element) handler(element, event);
  });
}

export function markUnsaved(form) {
  form.toggleAttribute('data-unsaved', true);
}

addDelegatedListener('click', '[data-open-dialog]', (button) => {
  document.getElementById(button.dataset.openDialog).showModal();
});

addDelegatedListener('click', '[data-reload]', () => location.reload());

addDelegatedListener('change', '[data-submit-on-change]', (control) => {
  control.form.requestSubmit();
});

addDelegatedListener('change', '.file-picker input', (input) => {
  const fileNames = Array.from(input.files, (file) => file.name);
  input.parentElement.querySelector('.file-names').textContent = fileNames.join(', ');
});

// The server closes the connection on a larger upload, and a browser may then show no page at all.
addDelegatedListener('change', '[data-max-file-megabytes] input[type=file]', (input) => {
  const { maxFileMegabytes } = input.form.dataset;
  const isTooLarge = Array.from(input.files).some((file) => file.size > maxFileMegabytes * 2 ** 20);
  input.setCustomValidity(isTooLarge ? `Файл больше ${maxFileMegabytes} МБ.` : '');
  input.reportValidity();
});

addDelegatedListener('input', 'form', markUnsaved);

// A second click must not submit again while the first request is running.
addDelegatedListener('submit', 'form[method=post]', (form, event) => {
  if (event.submitter?.formMethod === 'dialog') return;
  if (form.getAttribute('aria-busy')) event.preventDefault();
  form.setAttribute('aria-busy', 'true');
});

function resetBusyForms() {
  for (const form of document.forms) form.removeAttribute('aria-busy');
}

window.addEventListener('pageshow', resetBusyForms);
window.navigation?.addEventListener('navigateerror', resetBusyForms);

window.addEventListener('beforeunload', (event) => {
  if (!document.querySelector('form[data-warn-unsaved][data-unsaved]:not([aria-busy])')) return;
  event.preventDefault();
  // If the specialist stays on the page, the form whose submission was cancelled must work again.
  resetBusyForms();
});

const firstInvalidField = document.querySelector('[aria-invalid]');
if (firstInvalidField) {
  markUnsaved(firstInvalidField.form);
  firstInvalidField.focus();
}

// The session cookie is Secure, so sign-in cannot succeed over plain HTTP.
document.querySelector('[data-insecure-context]')?.toggleAttribute('hidden', isSecureContext);

// On a phone the navigation and the filter chips scroll sideways.
for (const link of document.querySelectorAll('a[aria-current]')) {
  link.parentElement.scrollLeft = link.offsetLeft - (innerWidth - link.offsetWidth) / 2;
}

// A back link returns to its list with the search, filter and page that the list last had.
sessionStorage.setItem(location.pathname, location.search);
for (const link of document.querySelectorAll('.back-link')) {
  link.search ||= sessionStorage.getItem(link.pathname) ?? '';
}

// askama cannot place the title block twice, so the tab's title is derived from the heading.
document.title = `${document.querySelector('h1').textContent} · ${document.title}`;
