import KeptActions from "../actions/KeptActions";
import FileViewer from "../detail/FileViewer";
import useKeptFiles from "./useKeptFiles";

export default function SavedFile({ route }) {
  const files = useKeptFiles();
  return (
    <FileViewer
      files={files}
      firstKey={route.params.fileKey}
      Actions={KeptActions}
    />
  );
}
