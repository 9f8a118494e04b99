module.exports = {
  presets: ["babel-preset-expo"],
  // Jest cannot run `import()`, which loads each screen.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
