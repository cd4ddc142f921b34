const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/**
 * Each platform's first file compiles the app. Starting one worker on iOS and the other on Android
 * keeps both workers from compiling the same files.
 */
module.exports = class PlatformSequencer extends DefaultSequencer {
  sort(tests) {
    const [iosTests, androidTests] = partition(
      super.sort(tests),
      ({ context }) => context.config.displayName.name === 'ios'
    );
    return [...iosTests.slice(0, 1), ...androidTests, ...iosTests.slice(1)];
  }
};
