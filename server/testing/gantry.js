// The `gantry` command, with passwords that are quick to hash.
require('tsx/cjs');
Object.assign(require('../accounts/passwords.ts').COST, require('./quick-passwords.js').QUICK_COST);
require('../gantry.js');
