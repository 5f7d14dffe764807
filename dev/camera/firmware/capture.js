import { armedSpans } from "@gloaming/modules/rules";
import { actionAt, currentFrame } from "../pictures/liveAction.js";
import { wallClock } from "./clock.js";
import { Refusal } from "./refusal.js";

const LONGEST_RECORDING_MS = 30 * 60_000;

/** Photos and recordings, written to the card. */
export function createCapture({ slot, clock, timers, habitat, settings }) {
  let recording = null;

  const stamp = (takenAtMs) => ({
    habitat,
    visit: actionAt(currentFrame()).visit,
    nightMode: settings.values.nightMode,
    takenAtMs,
    utcOffsetMinutes: clock.utcOffsetMinutes(),
  });

  const recordedMs = () => Date.now() - recording.sinceMs;
  const recordingStartMs = () => recording && clock.now() - recordedMs();

  function startRecording() {
    if (recording) {
      throw new Refusal("disabledCommand", "The camera is already recording.");
    }
    recording = {
      card: slot.requireRoom(),
      sinceMs: Date.now(),
      cancelLimit: timers.after(LONGEST_RECORDING_MS, stopRecording),
    };
  }

  function stopRecording() {
    if (!recording) {
      throw new Refusal("disabledCommand", "The camera is not recording.");
    }
    const file = recording.card.add({
      ...stamp(recordingStartMs()),
      type: "video",
      seconds: Math.max(1, Math.round(recordedMs() / 1000)),
    });
    recording.cancelLimit();
    recording = null;
    return file;
  }

  function isArmed() {
    const wall = wallClock(clock.now(), clock.utcOffsetMinutes());
    const minute = wall.getUTCHours() * 60 + wall.getUTCMinutes();
    return armedSpans(settings.values.schedule, wall.getUTCDay()).some(
      ({ from, to }) => from <= minute && minute < to,
    );
  }

  return {
    isArmed,
    startRecording,
    stopRecording,
    recordingStartMs,
    isRecording: () => recording !== null,
    shoot: (details) =>
      slot.requireRoom().add({ ...stamp(clock.now()), ...details }),
  };
}
