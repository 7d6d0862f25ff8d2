// Jest loads the app anew for each test file. A whole run goes through this one, and so loads it once per platform.
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { Platform } = require('react-native');

const FOLDER = path.dirname(__dirname);
/** These test forms and rules that both platforms share, so only the wide run repeats them on the other. */
const ON_ONE_PLATFORM = {
  'calendar.test.ts': 'android',
  'gantt-dates.test.ts': 'android',
  'gantt.test.ts': 'ios',
  'meeting.test.ts': 'android',
  'planning.test.ts': 'android',
  'renders.test.ts': 'android',
  'rescheduling.test.ts': 'ios',
  'sync.test.ts': 'ios',
  'typed-input.test.ts': 'android',
};
const runsHere = (file) => process.env.WIDE_TESTS || (ON_ONE_PLATFORM[file] ?? Platform.OS) === Platform.OS;

for (const file of readdirSync(FOLDER, { recursive: true }))
  if (file.endsWith('.test.ts') && runsHere(file))
    describe(file, () => {
      require(path.join(FOLDER, file));
    });
