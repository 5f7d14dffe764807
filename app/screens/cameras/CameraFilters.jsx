import { FlatList } from "react-native";
import Pill from "../../components/Pill";
import SearchField from "../../components/SearchField";
import styles from "./CameraFilters.styles";

const ALL_SITES = { name: "All sites" };
const PILLS_ON_SCREEN = 5;

export default function CameraFilters({ filter }) {
  const { total, sites, siteId, chooseSite, search, setSearch } = filter;

  return (
    <>
      <SearchField
        label="Search cameras"
        placeholder="Name, site or serial"
        total={total}
        value={search}
        onChangeText={setSearch}
      />
      {total > 0 && sites.length > 0 && (
        <FlatList
          // The row starts afresh when another site is brought to its front.
          key={sites[0].id}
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
