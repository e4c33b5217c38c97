module.exports = {
  presets: ["babel-preset-expo"],
  // Metro handles import() in a build. Jest has no way of its own.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
