const { readdirSync } = require('node:fs');

const featureZones = readdirSync(`${__dirname}/src/features`).map(feature => ({
  target: ['./src/app/**/*', `./src/features/!(${feature})/**/*`],
  from: `./src/features/${feature}/*/**/*`,
  message: 'Import another feature through its index.ts.',
}));

const layerZones = [
  { target: './src/shared', from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  { target: ['./src', './index.js'], from: ['./dev', './test'] },
];

module.exports = {
  root: true,
  ignorePatterns: ['build', 'generated', 'playwright-report', 'server/target'],
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended', 'prettier'],
  plugins: ['import'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            message: 'The root adds 1.65 MB of bytecode. Import lucide-react-native/icons/<name>.',
            allowTypeImports: true,
          },
        ],
      },
    ],
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: [['builtin', 'external']],
        'newlines-between': 'always',
      },
    ],
    'react-native/no-raw-text': 'error',
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['**/tests/**'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
        'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      },
    },
    {
      files: ['./*.js'],
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
  ],
};
