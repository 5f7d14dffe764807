import { Platform } from "react-native";
import { version } from "../package.json";
import { apiUrl, device } from "./build";

test("the server's address is the one that the app was built with", () => {
  expect(apiUrl).toBe(process.env.API_URL);
});

test("the phone is described by its system, its name and the app's version", () => {
  expect(device).toEqual({
    os: Platform.OS,
    name: "Field phone",
    appVersion: version,
  });
});
