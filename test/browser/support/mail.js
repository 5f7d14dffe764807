import { button, field } from "./controls.js";

export async function confirmByEmailedCode(page, inbox) {
  const earlier = new Set(inbox.messages);
  await button(page, "Email me a code").click();
  const { subject } = await inbox.waitFor((mail) => !earlier.has(mail));
  await field(page, "Code").fill(subject.match(/\d{6}/)[0]);
  await button(page, "Confirm").click();
}
