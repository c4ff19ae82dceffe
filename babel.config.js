module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    ['transform-inline-environment-variables', {include: ['VANSIDE_SERVER_URL']}],
  ],
};
