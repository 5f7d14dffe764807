import { expect } from "./fixtures.js";

/** The stack as the API helpers in test/support take it. */
export const backendOf = ({ apiUrl, inbox }) => ({ url: apiUrl, inbox });

export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const answer = (page, choice) =>
  button(page.getByRole("alertdialog"), choice).click();

/** From the Camera list to one of the screens behind the scene's camera. */
export async function openCameraScreen(page, screen) {
  await button(page, /^Badger sett/).click();
  await button(page, new RegExp(`^${screen}`)).click();
  await expect(
    page.getByRole("heading", { name: screen, exact: true }),
  ).toBeVisible();
}

export async function confirmByEmailedCode(page, inbox) {
  const earlier = new Set(inbox.messages);
  await button(page, "Email me a code").click();
  const { subject } = await inbox.waitFor((mail) => !earlier.has(mail));
  await field(page, "Code").fill(subject.match(/\d{6}/)[0]);
  await button(page, "Confirm").click();
}
