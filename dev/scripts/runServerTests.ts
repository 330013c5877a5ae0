// Runs the server's own test command with the DATABASE_URL of the repository root.
import { spawnSync } from 'node:child_process';
import { BACKEND_DIRECTORY, DATABASE_URL, exitWithError, requireServerPackages } from './environment';

try {
  requireServerPackages();
} catch (error) {
  exitWithError(error);
}

const { status } = spawnSync('npm', ['test', '--', ...process.argv.slice(2)], {
  cwd: BACKEND_DIRECTORY,
  env: { ...process.env, DATABASE_URL },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
