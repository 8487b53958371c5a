import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const TYPESCRIPT_FLAG = '--import=@oxc-node/core/register';

/** Runs Node in the package directory with only the given environment, and collects its output. */
export function spawnNodeProcess(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PACKAGE_DIRECTORY,
    env: environment,
  });
  const closeEvent = once(child, 'close');

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      output += chunk;
    });
  }

  async function waitForExitCode() {
    await closeEvent;
    return child.exitCode;
  }

  /** Resolves once the process has printed "on port <number>". */
  async function waitForUrl(): Promise<string> {
    const port = /on port (\d+)/.exec(output)?.[1];
    if (port) {
      return `http://127.0.0.1:${port}`;
    }
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`process exited before listening:\n${output}`);
    }
    await Promise.race([once(child.stdout, 'data'), closeEvent]);
    return waitForUrl();
  }

  async function terminateProcess() {
    child.kill('SIGTERM');
    await closeEvent;
  }

  return { pid: child.pid, getOutput: () => output, waitForUrl, waitForExitCode, terminateProcess };
}
