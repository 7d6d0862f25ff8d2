import { format } from 'node:util';

/** Warnings of libraries, which Gantry cannot mend. */
const IGNORED = /InteractionManager has been deprecated/;

const LINES = 8;

const logged = [];

/** The warnings and errors so far, which then no longer fail the test. */
export const takeLogged = () => logged.splice(0);

for (const level of ['warn', 'error'])
  console[level] = (...parts) => {
    const text = format(...parts)
      .split('\n')
      .slice(0, LINES)
      .join('\n');
    if (!IGNORED.test(text) && !logged.includes(text)) logged.push(text);
  };
