import { File, Paths } from "expo-file-system";
import temporaryFiles from "./temporaryFiles";

function createFile(directory) {
  const file = new File(directory, "photo.jpg");
  file.write("pixels");
  return file;
}

test("removing a file in the cache directory is idempotent", async () => {
  const file = createFile(Paths.cache);

  await temporaryFiles.remove(file.uri);
  await temporaryFiles.remove(file.uri);

  expect(file.exists).toBe(false);
});

test("a file outside the cache directory is never removed", async () => {
  const file = createFile(Paths.document);

  await temporaryFiles.remove(file.uri);

  expect(file.exists).toBe(true);
});
