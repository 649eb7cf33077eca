import {loadEnvFile} from '../settings';

function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Runs a command with `.env` loaded. A failure prints one message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    loadEnvFile();
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
