import { configureGlobal } from 'fast-check';

// Property tests try the same cases on every run, unless TEST_SEED asks for others.
configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });
