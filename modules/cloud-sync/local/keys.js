/** Where an account's data lives in AsyncStorage. */
export function storageKeys(userId) {
  const root = `sync/${userId}/`;
  return {
    root,
    checkpoint: `${root}checkpoint`,
    queue: `${root}queue/`,
    rows: (kind) => `${root}rows/${kind}/`,
  };
}
