const { version } = require("./package.json");

module.exports = {
  name: "Gloaming",
  slug: "gloaming",
  scheme: "gloaming",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "dark",
  backgroundColor: "#000000",
  extra: { apiUrl: process.env.API_URL },
};
