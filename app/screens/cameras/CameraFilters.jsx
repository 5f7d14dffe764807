import { FlatList } from "react-native";
import Field from "../../components/Field";
import Pill from "../../components/Pill";
import styles from "./CameraFilters.styles";

const ALL_SITES = { name: "All sites" };
const CAMERAS_WORTH_SEARCHING = 8;
const PILLS_ON_SCREEN = 5;

export default function CameraFilters({ filter }) {
  const { total, sites, siteId, chooseSite, search, setSearch } = filter;

  return (
    <>
      {(total >= CAMERAS_WORTH_SEARCHING || search !== "") && (
        <Field
          aria-label="Search cameras"
          placeholder="Search by name, site or serial"
          inputMode="search"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {total > 0 && sites.length > 0 && (
        <FlatList
          horizontal
          style={styles.sites}
          contentContainerStyle={styles.pills}
          role="radiogroup"
          aria-label="Site"
          data={[ALL_SITES, ...sites]}
          initialNumToRender={PILLS_ON_SCREEN}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <Pill
              label={item.name}
              selected={item.id === siteId}
              role="radio"
              aria-checked={item.id === siteId}
              onPress={() => chooseSite(item.id)}
              style={styles.pill}
            />
          )}
        />
      )}
    </>
  );
}
