import { RefreshControl } from "react-native";
import { colors } from "../theme";

/** A list's `refreshControl`, for an action from `useAction`. Android passes the list as its child. */
export default function PullToRefresh({ action, ...props }) {
  return (
    <RefreshControl
      refreshing={action.busy}
      onRefresh={action.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
