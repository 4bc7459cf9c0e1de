const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@app': path.join(__dirname, 'app') } }],
    // zod uses `export * as`, which React Native's preset leaves as it is.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
