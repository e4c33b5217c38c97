const { name, slug, version, scheme, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ["android", "ios", "web"],
  web: { favicon: require.resolve("../assets/favicon.png") },
  extra: { router: { sitemap: false } },
};
