// The preview is never prebuilt, so it needs none of the root configuration's native settings.
module.exports = {
  name: "Veranda preview",
  slug: "veranda",
  platforms: ["android", "ios", "web"],
  userInterfaceStyle: "automatic",
};
