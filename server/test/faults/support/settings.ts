// A longer run sets these in the environment. See docs/server.md.
export const SEED = Number(process.env.FAULT_SEED ?? 1);
export const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 3);
export const INPUT_COUNT = Number(process.env.FAULT_INPUT_COUNT ?? 3);
