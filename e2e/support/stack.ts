import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const ARGUMENTS =
  '-C server run python -m dev --host 127.0.0.1 --port 0 --plex-port 0 --temporary-database';

export interface Stack {
  apiUrl: string;
  plexUrl: string;
  stop: () => Promise<void>;
}

/** Starts the backend and the fake Plex on free ports, with a database of their own. */
export async function startStack(): Promise<Stack> {
  const child = spawn('poetry', ARGUMENTS.split(' '), { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const urls = new Map<string, string>();

  for await (const line of createInterface(child.stdout)) {
    const [name = '', url = ''] = line.split(': ');
    urls.set(name, url);
    const apiUrl = urls.get('Backend');
    const plexUrl = urls.get('Fake Plex');
    if (apiUrl && plexUrl) {
      child.stdout.on('data', () => undefined);
      return {
        // The app's origin is localhost, and the video cookie is sent only to the same host.
        apiUrl: apiUrl.replace('127.0.0.1', 'localhost'),
        plexUrl,
        async stop() {
          child.kill();
          await exited;
        },
      };
    }
  }
  throw new Error('python -m dev exited before it printed its URLs');
}
