export default {
  desk: {
    display: "flex",
    flex: 1,
    alignItems: "center",
    gap: 28,
    paddingLeft: 28,
    background: "#1c1c1c",
  },
  phone: {
    width: 390,
    height: "min(844px, 100vh - 48px)",
    border: "10px solid #000",
    borderRadius: 38,
    background: "#000",
    boxShadow: "0 0 0 2px #3a3a3a, 0 24px 60px rgba(0, 0, 0, 0.6)",
  },
  workbench: { flex: 1, alignSelf: "stretch", border: 0 },
};
