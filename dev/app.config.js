const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  // The routes lie outside this folder, so `npm run typecheck` types them for both entries.
  experiments: { reactCompiler: experiments.reactCompiler },
  platforms: ["android", "ios", "web"],
  web: { favicon: require.resolve("../assets/favicon.png") },
  extra: { router: { sitemap: false } },
};
