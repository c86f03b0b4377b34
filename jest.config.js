// Jest cannot follow chrono-node's export pattern.
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1', '^chrono-node/en$': require.resolve('chrono-node/en') };

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/phone/*.test?(.${platform}).ts?(x)`],
    // The preset's own transform, with one addition: Jest cannot run the `import()` that loads each screen.
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform }, plugins: [require.resolve('@babel/plugin-transform-dynamic-import')] }] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    moduleNameMapper
});

module.exports = {
    // With a cold cache, the first test to load a library also compiles it.
    testTimeout: 300_000,
    projects: [{ displayName: 'core', testEnvironment: 'node', testMatch: ['<rootDir>/test/{core,simulation}/**/*.test.ts'], moduleNameMapper }, phone('ios'), phone('android')]
};
