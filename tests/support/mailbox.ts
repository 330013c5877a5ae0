import { once } from 'node:events';
import { createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { SMTPServer } from 'smtp-server';
import { MAIL_DIRECTORY, SMTP_PORT } from './stackAddresses';

function getMessagePath(email: string) {
  return path.join(MAIL_DIRECTORY, encodeURIComponent(email));
}

/** Writes each recipient's latest message to a file, where the test workers read it. */
export async function startSmtpServer() {
  mkdirSync(MAIL_DIRECTORY, { recursive: true });
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const messagePath = getMessagePath(envelope.rcptTo[0]?.address ?? '');
      pipeline(stream, createWriteStream(messagePath)).then(() => callback(), callback);
    },
  });
  await once(server.listen(SMTP_PORT, '127.0.0.1'), 'listening');
  return server;
}

export function readSignInCode(email: string) {
  const code = readFileSync(getMessagePath(email), 'utf8').match(/code is (\d{6})/)?.[1];
  if (!code) throw new Error(`The message to ${email} contains no code`);
  return code;
}
