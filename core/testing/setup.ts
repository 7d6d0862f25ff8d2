import fc from 'fast-check';

// Seeded, so that a run repeats exactly. Set SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027), numRuns: 200 });
