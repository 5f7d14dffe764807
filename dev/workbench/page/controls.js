import { element } from "./dom.js";

export const button = (label, onclick, properties) =>
  element("button", { onclick, ...properties }, label);

export const row = (label, ...controls) =>
  element("label.row", {}, element("span", {}, label), controls);

export const toggle = (label, checked, onChange) =>
  row(
    label,
    element("input", {
      type: "checkbox",
      role: "switch",
      checked,
      onchange: ({ target }) => onChange(target.checked),
    }),
  );

export const option = (value, text = value) =>
  element("option", { value }, text);

export const choice = (label, options, value, onChange) =>
  row(
    label,
    element(
      "select",
      { value, onchange: ({ target }) => onChange(target.value) },
      options,
    ),
  );

export const numberField = (label, properties, onChange) =>
  row(
    label,
    element("input", {
      type: "number",
      step: "any",
      required: true,
      onchange: ({ target }) =>
        target.reportValidity() && onChange(target.valueAsNumber),
      ...properties,
    }),
  );

export const fold = (title, ...children) =>
  element("details", {}, element("summary", {}, title), ...children);
