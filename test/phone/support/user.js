import {
  configure,
  fireEvent,
  screen,
} from "@testing-library/react-native/pure";

configure({ asyncUtilTimeout: 30_000 });

export const see = (text) => screen.findByText(text);

export const arriveAt = (name) => screen.findByRole("heading", { name });

export async function tap(name, role = "button") {
  const [first] = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(first);
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const nativeView = (name) =>
  screen.UNSAFE_root.findAll(({ type }) => type === name).at(-1);
