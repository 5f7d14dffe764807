import { FlatList, View } from "react-native";
import styles from "./CardList.styles";

/** Any number of records as cards, below `children`. It fills a Screen that does not scroll. */
export default function CardList({
  records,
  renderCard,
  empty,
  children,
  ...list
}) {
  return (
    <FlatList
      data={records}
      renderItem={({ item }) => (
        <View style={styles.card}>{renderCard(item)}</View>
      )}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={empty}
      {...list}
    />
  );
}
