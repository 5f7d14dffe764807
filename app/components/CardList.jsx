import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import styles from "./CardList.styles";

/** Any number of records as cards, below `children`. It fills a Screen that does not scroll. */
export default function CardList({ records, renderCard, children }) {
  return (
    <View style={styles.list}>
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          // The key keeps one card's busy or error state from being recycled into another.
          <View key={item.id} style={styles.card}>
            {renderCard(item)}
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
      />
    </View>
  );
}
