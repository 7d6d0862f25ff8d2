import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { stripVTControlCharacters } from 'node:util';
import { shellOptions } from './run.mjs';

/** With more room for short-lived objects, compilers spend a tenth less time collecting them. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** Runs a step's command, and prints its output in one piece when it ends. */
export async function runStep({ name, command, env, summary }) {
  console.log(`▶ ${name}`);
  const began = performance.now();
  const child = spawn(`${command} 2>&1`, {
    ...shellOptions({ NODE_OPTIONS, ...env }),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output, [code]] = await Promise.all([text(child.stdout), once(child, 'close')]);
  const seconds = Math.round((performance.now() - began) / 1000);
  const passed = code === 0;
  console.log(`${passed ? '✓' : '✗'} ${name}, ${seconds} s\n${output}`);
  const counts = summary ? (stripVTControlCharacters(output).match(summary) ?? []) : [];
  return { name, passed, seconds, counts: counts.map((count) => count.trim()).join(', ') };
}

/** Runs the steps in their order, so many at a time. */
export async function runSteps(steps, atOnce) {
  const waiting = [...steps.entries()];
  const results = [];
  async function work() {
    while (waiting.length > 0) {
      const [index, step] = waiting.shift();
      results[index] = await runStep(step);
    }
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  return results;
}

export function printResults(results) {
  for (const { name, passed, seconds, counts } of results)
    console.log(`${passed ? '✓' : '✗'} ${name.padEnd(16)}${String(seconds).padStart(4)} s  ${counts}`.trimEnd());
}
