// The entry script of every page. Markup opts in to behavior through data attributes.
import { addDelegatedListener, getAncestor, getDescendant } from './dom.js';
import './forms.js';
import './editors.js';

addDelegatedListener('click', '[data-open-dialog]', HTMLElement, (button) => {
  const dialog = getDescendant(document, `#${button.dataset.openDialog}`);
  if (dialog instanceof HTMLDialogElement) dialog.showModal();
});

addDelegatedListener('click', '[data-reload]', HTMLElement, () => location.reload());

// askama cannot place the title block twice, so the tab's title is derived from the heading.
document.title = `${getDescendant(document, 'h1').textContent} · ${document.title}`;

// The session cookie is Secure, so sign-in cannot succeed over plain HTTP.
document.querySelector('[data-insecure-context]')?.toggleAttribute('hidden', isSecureContext);

sessionStorage.setItem(location.pathname, location.search);

for (const link of document.querySelectorAll('a')) {
  // A back link returns to its list with the search, filter and page that the list last had.
  if (link.matches('.back-link')) link.search ||= sessionStorage.getItem(link.pathname) ?? '';

  // On a phone the navigation and the filter chips scroll sideways.
  if (link.matches('[aria-current]')) {
    const centeredOffset = link.offsetLeft - (innerWidth - link.offsetWidth) / 2;
    getAncestor(link, 'nav, .chips').scrollLeft = centeredOffset;
  }
}
