import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', 'no-shadow': 'error', 'prefer-const': 'error' },
  },
  {
    // Only commands write to the console; the rest uses the logger, which omits request data.
    files: ['src/**'],
    ignores: ['src/commands/**'],
    rules: { 'no-console': 'error' },
  },
];
