const FLAGS = /^(aria-(busy|disabled|hidden|modal)|accessible|disabled)$/;
const COUNTS = /^aria-value(min|max|now)$/;

function isFit(name, value) {
  if (value == null) return true;
  if (FLAGS.test(name)) return typeof value === "boolean";
  return !COUNTS.test(name) || Number.isInteger(value);
}

/** What a browser forgives in a rendered tree, and a phone does not. */
export function* nativeFaultsIn({ type, props, children }) {
  if (/^[a-z]/.test(type)) yield `<${type}> is an HTML element`;

  for (const [name, value] of Object.entries(props)) {
    if (!isFit(name, value)) yield `${type} cannot take ${name}=${value}`;
  }

  for (const child of children ?? []) {
    if (typeof child !== "string") yield* nativeFaultsIn(child);
    else if (type !== "Text") yield `"${child}" is outside a Text`;
  }
}
