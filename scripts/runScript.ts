/** Runs `main`, and reports its failure as a message without a stack trace. */
export function runScript(main: () => void): void {
  try {
    main();
  } catch (error) {
    console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
