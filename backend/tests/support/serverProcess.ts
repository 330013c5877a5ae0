import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';

export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 45_000 });
}

/** Runs an entry point of src/ in a child process. */
export function spawnEntryPoint(fileName, environment) {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', `src/${fileName}`], {
    cwd: path.resolve(import.meta.dirname, '../..'),
    env: { ...process.env, ...environment },
  });
  let output = '';
  childProcess.stdout.on('data', (chunk) => (output += chunk));
  childProcess.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(childProcess, 'close').then(([code]) => code);

  function sendSignal(signal) {
    childProcess.kill(signal);
    return exitCode;
  }

  function waitForOutput(pattern) {
    return waitUntil(() => {
      const match = output.match(pattern);
      if (!match && childProcess.stdout.closed) throw new Error(`${fileName} exited without ${pattern}: ${output}`);
      return match;
    });
  }

  onTestFinished(() => sendSignal('SIGKILL'));
  return { exitCode, sendSignal, waitForOutput, getOutput: () => output };
}

/** The production server on a free loopback port. */
export async function startServerProcess(environment) {
  const serverProcess = spawnEntryPoint('main.ts', { ...environment, HOST: '127.0.0.1', PORT: '0' });
  const [, port] = await serverProcess.waitForOutput(/"port":(\d+).*Server is listening/);
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}
