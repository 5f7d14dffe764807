import Thumbnail from "../../../components/Thumbnail";

/** A file's thumbnail, which the grid has most likely cached, with its preview laid over it. */
export default function Still(props) {
  return ["thumb", "preview"].map((size) => (
    <Thumbnail key={size} size={size} contentFit="contain" {...props} />
  ));
}
