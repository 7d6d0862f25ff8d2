// Loaded before a test's server. A real hash takes a fifth of a second, and most tests make an account.
require('tsx/cjs');
Object.assign(require('../accounts/passwords.ts').COST, { N: 16, p: 1 });
