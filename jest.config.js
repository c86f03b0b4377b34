const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/phone/*.test?(.${platform}).ts?(x)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    moduleNameMapper
});

module.exports = {
    projects: [{ displayName: 'core', testEnvironment: 'node', testMatch: ['<rootDir>/test/core/**/*.test.ts'], moduleNameMapper }, phone('ios'), phone('android')]
};
