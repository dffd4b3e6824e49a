/**
 * For each Node that runs the embedded database in a test. Optimizing PostgreSQL's WebAssembly takes seconds
 * of every start, which no test runs long enough to win back.
 */
export const TEST_NODE_FLAGS = ["--liftoff-only"];
