/** Screens below the current one stay in the page, hidden. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}
