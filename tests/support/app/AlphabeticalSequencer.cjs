const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { sortBy } = require('es-toolkit');

/**
 * Runs the files in alphabetical order. The two workers then start on the acceptance checks, one per
 * platform, and do not both compile the app for the same platform.
 */
module.exports = class AlphabeticalSequencer extends DefaultSequencer {
  sort(tests) {
    return sortBy(tests, ['path']);
  }
};
