import { useState } from "react";
import { View } from "react-native";
import { countOf } from "../utils/format";
import { searchIn } from "../utils/search";
import PillRow from "./PillRow";
import SearchField, { SHORT_LIST } from "./SearchField";
import styles from "./SitePicker.styles";
import Text from "./Text";

export const NEW_SITE = "new";

/** Picks a site's id, null or NEW_SITE. Of many sites it shows a few, and always the chosen one. */
export default function SitePicker({ sites, value, onChange }) {
  const [search, setSearch] = useState("");
  const found = searchIn(sites, search);
  const shown = found.slice(0, SHORT_LIST);
  const chosen = sites.find(({ id }) => id === value);
  if (chosen && !shown.includes(chosen)) shown.push(chosen);
  const hiddenCount = found.filter((site) => !shown.includes(site)).length;

  const options = [
    { value: null, label: "No site" },
    ...shown.map((site) => ({ value: site.id, label: site.name })),
    { value: NEW_SITE, label: "New site" },
  ];

  return (
    <View style={styles.picker}>
      <Text variant="secondary">Site</Text>
      <SearchField
        label="Search sites"
        total={sites.length}
        value={search}
        onChangeText={setSearch}
      />
      <PillRow
        wrap
        label="Site"
        options={options}
        value={value}
        onChange={onChange}
      />
      {hiddenCount > 0 && (
        <Text variant="secondary">
          Search to see {countOf(hiddenCount, "more site")}.
        </Text>
      )}
    </View>
  );
}
