module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro handles import() itself; Jest does not.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
