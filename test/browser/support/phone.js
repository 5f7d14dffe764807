import { randomUUID } from "node:crypto";

const PHONE_SIZE = { width: 390, height: 844 };

// Chromium logs each refused or cut request by itself, and tests cause those on purpose.
const REQUEST_NOISE = /^Failed to load resource/;

export async function signIn(page, { email, password }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("heading", { name: "Cameras", exact: true }).waitFor();
}

/** Moves the app to the background ("hidden") or the foreground ("visible"). */
export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

/** Opens the app as a new phone with storage of its own, signed in if given an account. */
export async function openPhone(
  browser,
  stack,
  {
    account,
    conditions = {},
    path = "/",
    viewport = PHONE_SIZE,
    ...contextOptions
  } = {},
) {
  const id = randomUUID().slice(0, 4);
  stack.phones.set(id, conditions);

  const context = await browser.newContext({
    viewport,
    hasTouch: true,
    ...contextOptions,
  });
  await context.addInitScript((url) => {
    globalThis.workbenchUrl = url;
  }, stack.workbenchUrl);

  const page = await context.newPage();
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    if (message.type() === "error" && !REQUEST_NOISE.test(message.text())) {
      errors.push(message.text());
    }
  });

  await page.goto(`${stack.appUrl}${path}?phone=${id}`);
  if (account) await signIn(page, account);

  return {
    id,
    page,
    errors,
    /** Changes the phone's conditions, and resolves once its page obeys them. */
    set: (changes) => stack.phones.set(id, changes),
    close: () => context.close(),
  };
}
