const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'schemas', 'utils', 'constants', 'types'];
const FIRST_PURE_LAYER = LAYERS.indexOf('services');

const unshipped = { regex: '^(@|\\.)/(dev|test|bench|scripts)/', message: 'Shipped code never imports tooling.' };
const parentPath = { regex: '^\\.\\./', message: 'Import through @/.' };
const adapters = { regex: '^@/lib/', message: 'Only the entry points import lib/.' };
const framework = { regex: '^(react|expo|zustand|@(react|expo|notifee|tanstack|shopify))', message: 'This layer is plain TypeScript.' };

const forbid = (files, ...patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns: [unshipped, parentPath, ...patterns] }], 'no-console': 'error' } });

const layerRules = LAYERS.map((layer, index) =>
    forbid(
        [`${layer}/**`],
        adapters,
        ...LAYERS.slice(0, index).map((above) => ({ regex: `^@/${above}/`, message: `Imports run one way: ${LAYERS.join(' > ')}.` })),
        ...(index >= FIRST_PURE_LAYER ? [framework] : [])
    )
);

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
    expo,
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**'],
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }]
        }
    },
    { files: ['**/*.js', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    forbid(['index.ts', 'lib/**']),
    ...layerRules
]);
