import { wifiPasswordSchema, wifiSsidSchema } from "@gloaming/modules/rules";
import { z } from "zod";

export const wifiCommands = {
  "camera._setWifi": {
    role: "owner",
    link: "bluetooth",
    parameters: z.discriminatedUnion("mode", [
      z.strictObject({ mode: z.literal("hotspot") }),
      z.strictObject({
        mode: z.literal("network"),
        ssid: wifiSsidSchema,
        password: wifiPasswordSchema,
      }),
    ]),
    run({ wifi }, { mode, ...network }) {
      wifi.setNetwork(mode === "network" ? network : null);
      return wifi.report();
    },
  },
  "camera._wakeWifi": {
    role: "viewer",
    link: "bluetooth",
    run({ wifi }, _, caller) {
      wifi.wake(caller.device);
      return wifi.report();
    },
  },
  "camera._getWifi": {
    role: "viewer",
    link: "bluetooth",
    run: ({ wifi }) => wifi.report(),
  },
  "camera._keepAlive": {
    role: "viewer",
    run: ({ wifi }, _, caller) => wifi.keepAlive(caller.device),
  },
  "camera._sleepWifi": {
    role: "viewer",
    run: ({ wifi }, _, caller) => wifi.release(caller.device),
  },
};
