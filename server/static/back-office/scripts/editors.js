// The lists of photos and flats. Changes stay in the form until it is submitted.
import { addDelegatedListener, getAncestor, getDescendant } from './dom.js';
import { markUnsaved } from './forms.js';

/** @type {Record<number, string>} */
const UPLOAD_ERRORS_BY_STATUS = {
  401: 'сеанс завершён. Войдите в новой вкладке и повторите',
  413: 'слишком большое изображение',
  415: 'это не JPEG, PNG или WebP либо файл повреждён',
};
const DEFAULT_UPLOAD_ERROR = 'не удалось загрузить. Попробуйте ещё раз';

addDelegatedListener('click', '[data-remove-item]', HTMLElement, (button) => {
  markUnsaved(button);
  getAncestor(button, '[data-item]').remove();
});

// Moving the neighbor instead of the item keeps the focus on the button.
addDelegatedListener('click', '[data-move-item]', HTMLElement, (button) => {
  const item = getAncestor(button, '[data-item]');
  const { previousElementSibling: previous, nextElementSibling: next } = item;
  if (button.dataset.moveItem === 'back' && previous) item.after(previous);
  if (button.dataset.moveItem === 'forward' && next) item.before(next);
  markUnsaved(button);
});

addDelegatedListener('click', '[data-add-flat]', HTMLElement, (button) => {
  const section = getAncestor(button, '[data-flats]');
  const list = getDescendant(section, '.flats');
  list.insertAdjacentHTML('beforeend', getDescendant(section, 'template').innerHTML);
  getDescendant(list, '.flat:last-child input').focus();
});

addDelegatedListener('change', '[data-photos] [type=file]', HTMLInputElement, async (input) => {
  const field = getAncestor(input, '[data-photos]');
  const progress = getDescendant(field, '.file-names');
  const files = Array.from(input.files ?? []);
  const errors = [];

  // A custom validity message blocks submission until the uploads end.
  input.setCustomValidity('Дождитесь окончания загрузки');
  for (const [index, file] of files.entries()) {
    progress.textContent = `Загружаем ${index + 1} из ${files.length}…`;
    const error = await uploadPhoto(field, file).catch(() => DEFAULT_UPLOAD_ERROR);
    if (error) errors.push(`«${file.name}»: ${error}`);
  }
  input.setCustomValidity('');
  input.value = '';
  progress.textContent = '';
  getDescendant(field, '.upload-errors').textContent = errors.join('\n');
});

/**
 * Adds `file` to the photos of `field`.
 * @param {HTMLElement} field
 * @param {File} file
 * @returns {Promise<string | null>} The error message, if the photo was refused.
 */
async function uploadPhoto(field, file) {
  const list = getDescendant(field, '.photos');
  const maxCount = Number(field.dataset.maxCount);
  if (maxCount > 1 && list.childElementCount >= maxCount) return `можно не больше ${maxCount} фото`;
  if (file.size > Number(field.dataset.maxBytes)) return UPLOAD_ERRORS_BY_STATUS[413];

  const response = await fetch('/back-office/photos', { method: 'POST', body: file });
  if (!response.ok) return UPLOAD_ERRORS_BY_STATUS[response.status] ?? DEFAULT_UPLOAD_ERROR;
  const itemHtml = await response.text();
  if (maxCount === 1) list.replaceChildren();
  list.insertAdjacentHTML('beforeend', itemHtml);
  return null;
}
