import { File, Paths } from "expo-file-system";
import files from "./files";

const PATH = "documents/user/queue/jobs.jsonl";

afterEach(async () => {
  jest.restoreAllMocks();
  await files.removeFolder("documents/user");
  await files.removeFolder("cache/user");
});

test("a missing file has no size or text, and removing it is harmless", async () => {
  await files.remove(PATH);

  expect(await files.size(PATH)).toBeNull();
  expect(await files.readText(PATH)).toBeNull();
  await expect(files.readBytes(PATH)).rejects.toThrow();
});

test("appending makes the file and its folders, and writing replaces it", async () => {
  await files.append(PATH, "héris");
  await files.append(PATH, new Uint8Array([115, 111, 110]));
  expect(await files.readText(PATH)).toBe("hérisson");
  expect(await files.size(PATH)).toBe(9);

  await files.write(PATH, "");
  expect(await files.size(PATH)).toBe(0);
});

test("text that ends in half a character can still be read", async () => {
  await files.write(PATH, new Uint8Array([104, 0xc3]));

  expect(await files.readText(PATH)).toBe("h\ufffd");
});

test("a write that the disk cuts short is an error, and its handle is closed", async () => {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  jest.spyOn(File.prototype, "open").mockReturnValue(handle);

  await expect(files.append(PATH, "badger")).rejects.toThrow("cut short");
  expect(handle.close).toHaveBeenCalled();
});

test("paths lie in the phone's own document and cache folders", async () => {
  expect(await files.uri("documents/a/b.jpg")).toBe(
    `${Paths.document.uri}a/b.jpg`,
  );
  expect(await files.uri("cache/a/b.jpg")).toBe(`${Paths.cache.uri}a/b.jpg`);
});

test("copy and move overwrite an existing destination", async () => {
  await files.write(PATH, "fox");
  await files.write("cache/user/old", "deer");

  await files.copy(PATH, "cache/user/old");
  await files.move(PATH, "cache/user/old");

  expect(await files.readText("cache/user/old")).toBe("fox");
  expect(await files.size(PATH)).toBeNull();
});

test("a download carries its headers, may overwrite, and reports its bytes", async () => {
  const download = jest.spyOn(File, "downloadFileAsync");
  const headers = { Authorization: "Bearer pass" };
  const onProgress = jest.fn();

  await files.download("http://camera.invalid/1", PATH, {
    headers,
    onProgress,
  });

  expect(download.mock.lastCall[2]).toMatchObject({
    headers,
    idempotent: true,
  });
  expect(onProgress).toHaveBeenLastCalledWith(await files.size(PATH));
});
