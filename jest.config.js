const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
    projects: [{ displayName: 'core', testEnvironment: 'node', testMatch: ['<rootDir>/test/core/**/*.test.ts'], moduleNameMapper }]
};
