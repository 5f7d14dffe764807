import Field from "./Field";

/** A list up to this long is taken in at a glance. */
export const SHORT_LIST = 8;

/** Searches a list of `total` records. It stays away while the list is short. */
export default function SearchField({ label, total, value, ...field }) {
  if (total <= SHORT_LIST && value === "") return null;
  return (
    <Field
      icon="search-outline"
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="always"
      value={value}
      {...field}
    />
  );
}
