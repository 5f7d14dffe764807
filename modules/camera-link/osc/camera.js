/** The connected camera in terms that hold for any make. */
export function createOscCamera(wire) {
  return {
    serial: wire.serial,
  };
}
