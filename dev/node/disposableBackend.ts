import type { Backup } from '@waymeter/mobile/src/backup/backup';
import type { ServerTransport } from '@waymeter/mobile/src/platform/serverTransport';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

interface Mail {
  recipient: string;
  purpose: 'verify_email' | 'reset_password';
  code: string;
}

interface Credentials {
  email: string;
  password: string;
}

/** The real API and worker, on their own empty database. */
export interface DisposableBackend {
  origin: string;
  /** Reaches this backend from Node. Pass it to a simulated phone. */
  serverTransport: ServerTransport;
  /** Resolves to the code in the oldest unread mail to `recipient`, once there is one. */
  readMailedCode(recipient: string, purpose: Mail['purpose']): Promise<string>;
  /** Stops the server and removes its data. */
  stop(): Promise<void>;
}

/** Needs PostgreSQL, Redis and the project root as working directory. Port 0 selects a free port. */
export async function startDisposableBackend(port = 0): Promise<DisposableBackend> {
  const server = spawn(
    'poetry',
    ['-C', 'backend', 'run', 'python', '-m', 'dev.disposable_server', '--port', String(port)],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(server, 'exit');
  const lines = createInterface({ input: server.stdout });
  const unreadMails = new Set<Mail>();

  async function waitForLine(): Promise<string> {
    const [line] = await Promise.race([once(lines, 'line'), exit]);
    if (typeof line !== 'string') throw new Error(`The backend exited with code ${line}`);
    return line;
  }

  const origin: string = JSON.parse(await waitForLine()).url;
  lines.on('line', (line) => unreadMails.add(JSON.parse(line).mail));

  return {
    origin,
    serverTransport: {
      developmentOrigin: origin,
      fetch: (input, init) => fetch(input, init),
      openWebSocket: (url) => new WebSocket(url),
    },
    async readMailedCode(recipient, purpose) {
      while (true) {
        for (const mail of unreadMails) {
          if (mail.recipient !== recipient || mail.purpose !== purpose) continue;
          unreadMails.delete(mail);
          return mail.code;
        }
        await waitForLine();
      }
    },
    async stop() {
      server.kill('SIGTERM');
      await exit;
    },
  };
}

export function createCredentials(): Credentials {
  return { email: `driver-${randomUUID().slice(0, 8)}@example.com`, password: 'waymeter-test' };
}

/** Creates a verified account and leaves `backup` signed in to it. */
export async function registerAccount(
  backend: DisposableBackend,
  backup: Backup,
): Promise<Credentials> {
  const credentials = createCredentials();
  await backup.selectServer(backend.origin);
  await backup.createAccount(credentials);
  await backup.verifyEmail(await backend.readMailedCode(credentials.email, 'verify_email'));
  return credentials;
}
