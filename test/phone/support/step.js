const complaints = ["error", "warn"].map((level) => jest.spyOn(console, level));
let unfinishedStep = null;

/** A test that builds on the one before it, and allows no console error or warning. */
export function step(title, act) {
  test(title, async () => {
    if (unfinishedStep) throw new Error(`"${unfinishedStep}" failed first.`);
    unfinishedStep = title;
    await act();
    unfinishedStep = null;

    expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]);
  });
}
