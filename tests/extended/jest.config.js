const baseConfig = require('../../jest.config');

const [iosProject] = baseConfig.projects;

module.exports = {
  ...baseConfig,
  projects: [{ ...iosProject, testMatch: ['<rootDir>/tests/extended/app/*.test.ts'] }],
};
