/** Reports an error from `command` as one message on stderr and exit code 1. */
export function runCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
