// Screens below the current one stay in the page; these locators match only what the user sees.

const VISIBLE_ELEMENT = ':visible:not([aria-hidden="true"] *)';

function getPage(scope) {
  return 'page' in scope ? scope.page() : scope;
}

/** A string must match the whole text; use a regular expression for a part. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).and(getPage(scope).locator(VISIBLE_ELEMENT));
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).and(getPage(scope).locator(VISIBLE_ELEMENT));
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
