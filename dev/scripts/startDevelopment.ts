import { spawn } from 'node:child_process';
import { DATABASE_URL, DEV_APP_DIRECTORY, exitWithError, requireServerPackages } from './environment';
import { prepareDatabase } from './postgres';

const DEFAULT_API_PORT = 3000;

function startExpo(): void {
  // Expo prints its QR code only when its output is a terminal.
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start'], {
    cwd: DEV_APP_DIRECTORY,
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

async function startDevelopment(): Promise<void> {
  requireServerPackages();
  const databaseUrl = process.argv.includes('--memory') ? null : DATABASE_URL;
  if (databaseUrl) await prepareDatabase(databaseUrl);

  // Imported after the check above, because it needs the server's packages.
  const { startDevServer } = await import('../server/devServer');
  await startDevServer(databaseUrl, Number(process.env.PORT ?? DEFAULT_API_PORT));
  startExpo();
}

startDevelopment().catch(exitWithError);
