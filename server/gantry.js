#!/usr/bin/env node
// The server runs from its TypeScript source, in a checkout and in an installed package alike.
require('tsx/cjs');
require('./cli.ts');
