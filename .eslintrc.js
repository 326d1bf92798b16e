module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true, node: true },
  parserOptions: {
    ecmaVersion: 'latest',
    sourceType: 'module',
    requireConfigFile: false,
  },
  ignorePatterns: ['dist', 'coverage', 'app/android', 'app/ios', 'app/vendor'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['*.mjs'], parser: 'espree' },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
  ],
};
