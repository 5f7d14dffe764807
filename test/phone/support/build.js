/** Gives expo-constants what a build for this server holds. Call it before the app loads. */
export function buildFor(apiUrl) {
  process.env.API_URL = apiUrl;
  jest.isolateModules(() => {
    globalThis.expo.modules.ExponentConstants = {
      deviceName: "Field phone",
      executionEnvironment: "bare",
      manifest: JSON.stringify(require("../../../app.config")),
    };
  });
}
