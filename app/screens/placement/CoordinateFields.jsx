import FormField from "../../components/FormField";

export default function CoordinateFields({ draft }) {
  const coordinate = {
    control: draft.form.control,
    // Either field may hold both coordinates, so a change revalidates both.
    rules: { deps: ["latitude", "longitude"] },
    // The number pads have no minus sign, degree sign or compass letters.
    keyboardType: "numbers-and-punctuation",
    autoCorrect: false,
    // Keeps the fields open if the GPS finds the phone meanwhile.
    onChange: draft.startTyping,
  };

  return (
    <>
      <FormField
        {...coordinate}
        name="latitude"
        label="Latitude"
        placeholder="e.g. 51.5072"
      />
      <FormField
        {...coordinate}
        name="longitude"
        label="Longitude"
        placeholder="e.g. -0.1276"
        hint={
          draft.gps.fix
            ? "Leave both empty to use the position below."
            : "You can paste both numbers into one field."
        }
      />
    </>
  );
}
