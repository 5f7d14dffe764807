import { SERIAL_TAKEN_MESSAGE } from "../rules/index.js";
import { Failure } from "../transport/index.js";

const MESSAGES = {
  // The phone's radios
  bluetoothDenied:
    "Gloaming uses Bluetooth to find your camera and talk to it. Allow it in your phone's settings, where it may be called Nearby devices or Location.",
  bluetoothOff: "Bluetooth is off. Switch it on to reach your camera.",
  bluetoothUnsupported: "This phone has no Bluetooth that the camera can use.",
  bluetoothFailed: "Bluetooth did not get through. Move closer and try again.",
  locationOff:
    "This phone only finds Bluetooth cameras while Location is on. Switch it on and try again.",
  staleBond:
    "Your phone remembers an old link to this camera. Forget the camera in your phone's Bluetooth settings, then try again.",

  // The link
  cameraNotFound:
    "There is no sign of the camera. Check that it is switched on, has batteries and is within a few steps of you.",
  timeout: "The camera did not answer in time. Move closer and try again.",
  linkLost: "The link to the camera was lost. Move closer and connect again.",
  garbled: "The camera's answer made no sense. Try again.",
  notConnected: "Connect to the camera first.",
  wifiNeeded: "This needs a WiFi link to the camera.",
  wifiLost: "The WiFi link was lost. Move closer and connect again.",
  wifiBusy:
    "The camera is busy sending a file. Pause saving, or move closer with Bluetooth on, and try again.",
  wifiDidNotStart:
    "The camera's WiFi did not start. Check its batteries and try again.",
  hotspotClosed:
    "The camera's WiFi went back to sleep. Try again, and keep Gloaming open while it wakes.",
  hotspotUnreachable:
    "The camera does not answer on its WiFi. If your phone asks whether Gloaming may use the local network, allow it.",
  networkUnreachable:
    "The camera is on a network that this phone cannot reach. Join the same WiFi and try again.",
  offItsNetwork:
    "The camera cannot join its local network. Check that the router is on. If its name or password has changed, the owner can change the camera's WiFi in Settings.",
  wrongPassword: "The network refused that password. Type it again.",
  networkNotFound:
    "The camera cannot find that network. Check the name, or move the camera closer to the router.",

  // Who may command
  noPass:
    "This phone has no key for the camera yet. Go online for a moment so that it can fetch one.",
  passRequired: "The camera did not get this phone's key. Connect again.",
  passInvalid:
    "The camera has been reset or paired afresh, so it no longer knows this phone. Its owner needs to pair it again.",
  passRevoked:
    "This phone's access to the camera has changed. Go online to sync, or ask the owner to share it again.",
  roleTooLow: "Your role on this camera does not allow that.",
  wrongCode: "That code was not right.",
  lockedOut: "Too many wrong codes.",
  serialTaken: SERIAL_TAKEN_MESSAGE,
  alreadyClaimed:
    "Another phone began pairing this camera and has not synced it. Finish adding it there and take that phone online. Or press the camera's reset button, which keeps its files, and tap Retry.",
  ownerUnknown:
    "This camera has been paired before. Go online so that Gloaming can check whose it is.",

  // The camera's own refusals
  noCard: "There is no SD card in the camera. Put one in and try again.",
  cardFull: "The SD card is full. Save or delete some files to make room.",
  wrongCard: "The camera has a different SD card in it now.",
  fileNotFound: "That file is no longer on the card.",
  serviceUnavailable: "The camera is busy. Try again in a moment.",
};

/** `details.message` stands in where we have no words of our own for a code. */
export function failure(code, { message, ...details } = {}) {
  const known = Object.hasOwn(MESSAGES, code);
  return new Failure(code, known ? MESSAGES[code] : message, details);
}

const LINK_FAULTS = new Set(["timeout", "network", "linkLost", "garbled"]);

/** The request or its reply went astray, so the camera may or may not have acted. */
export const isLinkFault = (error) => LINK_FAULTS.has(error.code);

export const isPassRefused = (error) =>
  error.code === "passInvalid" || error.code === "passRevoked";

/** For clean-up and background work, whose failure changes nothing. */
export const ignore = () => {};
