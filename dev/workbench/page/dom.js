const bindings = new Set();

function bind(target, key, read) {
  let shown;
  function update(force) {
    const value = read();
    // Writing an unchanged value would undo what someone is typing or dragging.
    if (force || value !== shown) target[key] = value;
    shown = value;
  }
  bindings.add(update);
  update();
}

function toNode(child) {
  if (typeof child !== "function") return child;
  const text = new Text();
  bind(text, "data", child);
  return text;
}

/** Makes `tag.class`. A property or child that is a function is read again at each redraw. */
export function element(selector, properties = {}, ...children) {
  const [tag, ...classes] = selector.split(".");
  const node = document.createElement(tag);
  node.classList.add(...classes);
  node.append(...children.flat().map(toNode));
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === "function" && !key.startsWith("on"))
      bind(node, key, value);
    else node[key] = value;
  }
  return node;
}

/** Keeps a parent's children in step with a list, making each only once. */
export function listOf(parent, readKeys, make) {
  const nodes = new Map();
  function update() {
    const wanted = readKeys().map((key) => {
      if (!nodes.has(key)) nodes.set(key, make(key));
      return nodes.get(key);
    });
    const isSame =
      wanted.length === parent.children.length &&
      wanted.every((node, index) => node === parent.children[index]);
    if (!isSame) parent.replaceChildren(...wanted);
  }
  bindings.add(update);
  update();
  return parent;
}

export const redraw = ({ force } = {}) =>
  bindings.forEach((update) => update(force));
