import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Runs an installed Expo command and returns its stdout. Throws on a non-zero exit code. */
export function runExpoCommand(
  command: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  const executablePath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', command);
  return execFileSync(executablePath, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

/** Returns a new directory outside the project, which is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'safelight-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
