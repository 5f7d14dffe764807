/** Where the first file with an id above this one stands, among files by rising id. */
export function indexAbove(files, id) {
  let low = 0;
  let high = files.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (files[middle].id > id) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The files' ids as inclusive runs: `[[1, 40], [43, 50]]`. */
export function idRuns(files) {
  const runs = [];
  for (const { id } of files) {
    const run = runs.at(-1);
    if (run?.[1] === id - 1) run[1] = id;
    else runs.push([id, id]);
  }
  return runs;
}
