import Files from "./browse/Files";
import FileDetail from "./detail/FileDetail";
import Downloads from "./queue/Downloads";
import SavedFile from "./saved/SavedFile";
import SavedFiles from "./saved/SavedFiles";
import FreeUpSpace from "./space/FreeUpSpace";

export default [
  { name: "Files", component: Files },
  { name: "FileDetail", component: FileDetail },
  { name: "FreeUpSpace", component: FreeUpSpace },
  { name: "Downloads", component: Downloads },
  { name: "SavedFiles", component: SavedFiles },
  { name: "SavedFile", component: SavedFile },
];
