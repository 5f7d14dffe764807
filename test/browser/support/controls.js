export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const answer = (page, choice) =>
  button(page.getByRole("alertdialog"), choice).click();
