/** The settings of a phone build. Expo sets NODE_ENV when it bundles a release. */
module.exports = function readBuildSettings(env) {
  const address = env.API_URL?.trim() ?? "";
  if (!/^https?:\/\//i.test(address) || !URL.canParse(address)) {
    throw new Error(
      "Set API_URL to the server's address, such as https://api.example.eu.",
    );
  }

  const { protocol, href } = new URL(address);
  if (env.NODE_ENV === "production" && protocol !== "https:") {
    throw new Error("API_URL must start with https:// in a release build.");
  }

  return {
    apiUrl: href.replace(/\/+$/, ""),
    googleMapsKey: env.GOOGLE_MAPS_KEY?.trim(),
  };
};
