/**
 * Calls `handler` with the element that matches `selector` and contains the event's target.
 * @template {keyof DocumentEventMap} EventType
 * @template {Element} Target
 * @param {EventType} eventType
 * @param {string} selector
 * @param {new () => Target} elementClass
 * @param {(element: Target, event: DocumentEventMap[EventType]) => void} handler
 */
export function addDelegatedListener(eventType, selector, elementClass, handler) {
  document.addEventListener(eventType, (event) => {
    const element = event.target instanceof Element ? event.target.closest(selector) : null;
    if (element instanceof elementClass) handler(element, event);
  });
}

/**
 * @param {ParentNode} root
 * @param {string} selector
 */
export function getDescendant(root, selector) {
  const descendant = root.querySelector(selector);
  if (descendant instanceof HTMLElement) return descendant;
  throw new Error(`No descendant matches ${selector}`);
}

/**
 * @param {Element} element
 * @param {string} selector
 */
export function getAncestor(element, selector) {
  const ancestor = element.closest(selector);
  if (ancestor instanceof HTMLElement) return ancestor;
  throw new Error(`No ancestor matches ${selector}`);
}
