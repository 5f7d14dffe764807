import Files from "./browse/Files";
import FileDetail from "./detail/FileDetail";
import Downloads from "./queue/Downloads";
import SavedFile from "./saved/SavedFile";
import SavedFiles from "./saved/SavedFiles";
import FreeUpSpace from "./space/FreeUpSpace";

// Sideways drags select and turn pages here, so only the screen's edge goes back.
const options = { fullScreenGestureEnabled: false };

export default [
  { name: "Files", component: Files, options },
  { name: "FileDetail", component: FileDetail, options },
  { name: "FreeUpSpace", component: FreeUpSpace },
  { name: "Downloads", component: Downloads },
  { name: "SavedFiles", component: SavedFiles, options },
  { name: "SavedFile", component: SavedFile, options },
];
