import styles from "./Desk.styles";

/** In a wide window: the app in a phone's frame, beside the workbench. */
export default function Desk({ workbenchUrl, phoneId }) {
  return (
    <main style={styles.desk}>
      <iframe title="Phone" src={location.href} style={styles.phone} />
      <iframe
        title="Workbench"
        src={`${workbenchUrl}/?phone=${encodeURIComponent(phoneId)}`}
        allow="clipboard-write"
        style={styles.workbench}
      />
    </main>
  );
}
