module.exports = api => {
  if (api.env('production') && !process.env.VANSIDE_SERVER_URL?.startsWith('https://')) {
    throw new Error('A release build needs VANSIDE_SERVER_URL set to an https:// address.');
  }

  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
      ['transform-inline-environment-variables', {include: ['VANSIDE_SERVER_URL']}],
    ],
  };
};
