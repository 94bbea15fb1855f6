module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so import() must become require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
