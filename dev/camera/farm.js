import { createAir } from "./links/air.js";
import { createShelf } from "./shelf.js";
import { startAirServer, startCamera } from "./sockets.js";

/** Cameras that share one air. With a `dataDir`, they outlast the process. */
export async function startFarm({ cameras: wanted = [], dataDir, port } = {}) {
  const cameras = new Set();
  const air = createAir(cameras);
  const airServer = await startAirServer(air, port);
  const shelf = dataDir ? createShelf(dataDir) : null;

  const list = () => [...cameras];
  const get = (serial) => list().find((camera) => camera.serial === serial);

  async function add(options = {}) {
    if (get(options.serial)) return get(options.serial);
    const camera = await startCamera(options);
    cameras.add(camera);
    camera.onChange(() => shelf?.save(camera));
    shelf?.save(camera);
    return camera;
  }

  async function remove(serial) {
    const camera = get(serial);
    if (!cameras.delete(camera)) return;
    await camera.close();
    shelf?.forget(serial);
  }

  async function close() {
    await Promise.all(list().map((camera) => camera.close()));
    await airServer.close();
  }

  for (const options of [...(shelf?.load() ?? []), ...wanted])
    await add(options);
  return { air, airUrl: airServer.url, add, get, list, remove, close };
}
