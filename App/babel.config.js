module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@app': './app' } }],
    // zod uses `export * as`, which React Native's preset leaves as it is.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
