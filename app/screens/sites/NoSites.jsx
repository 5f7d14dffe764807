import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import useIsFirstSyncRunning from "../../hooks/useIsFirstSyncRunning";

export default function NoSites({ isFiltered, addButtonProps }) {
  const isFirstSyncRunning = useIsFirstSyncRunning();

  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title="No sites match"
        message="Try other words."
      />
    );
  }
  if (isFirstSyncRunning) {
    return <EmptyState busy title="Fetching your sites…" />;
  }
  return (
    <EmptyState
      icon="map-outline"
      title="No sites yet"
      message="A site groups the cameras in one place, such as a garden or a wood."
    >
      <Button {...addButtonProps} />
    </EmptyState>
  );
}
