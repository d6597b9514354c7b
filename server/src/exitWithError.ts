/** For an entry point that cannot start. The message says what to fix, so no stack is printed. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
