/** How many cases a property test tries: all of `full` in the wide run, otherwise a quarter. FUZZ_RUNS overrides both. */
export const runs = (full) => Number(process.env.FUZZ_RUNS ?? (process.env.WIDE_TESTS ? full : Math.ceil(full / 4)));
