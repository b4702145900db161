import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export function getCommandPath(commandName) {
  return fileURLToPath(new URL(`../../src/commands/${commandName}.js`, import.meta.url));
}

/** Runs the `serve` or `dev` command on a free loopback port. `stop` returns the exit code. */
export async function startServerProcess(commandName, environment) {
  const child = spawn(process.execPath, [getCommandPath(commandName)], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  let port;
  for await (const line of createInterface({ input: child.stdout })) {
    port = JSON.parse(line).port;
    if (port !== undefined) break;
  }
  if (port === undefined) throw new Error(`Command ${commandName} exited before listening`);
  child.stdout.resume();

  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, stop };
}
