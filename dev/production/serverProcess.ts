import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from '../waitUntil.ts';

type LogRecord = Record<string, unknown>;

/** Runs a server script with only the variables of `environment`, and waits for its start. */
export async function startServerProcess(scriptPath: string, environment: NodeJS.ProcessEnv) {
  // The script's directory holds no `.env` that could add settings.
  const child = spawn(process.execPath, [scriptPath], {
    cwd: dirname(scriptPath),
    env: environment,
  });
  const closed = once(child, 'close');
  const logRecords: LogRecord[] = [];
  let errorOutput = '';
  createInterface(child.stdout).on('line', line => {
    // A load test logs more requests than are worth keeping in memory.
    if (!line.includes('"Request completed"')) {
      logRecords.push(JSON.parse(line));
    }
  });
  child.stderr.on('data', chunk => (errorOutput += chunk));

  function waitForLog(isMatch: (record: LogRecord) => boolean, timeoutMs?: number) {
    return waitUntil(() => {
      const record = logRecords.find(isMatch);
      if (!record && child.stdout.closed && child.stderr.closed) {
        throw new Error(`The server process exited: ${errorOutput}`);
      }
      return record;
    }, timeoutMs);
  }

  /** Returns the exit code, which is null if the signal ended the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }

  try {
    const { port } = await waitForLog(record => record.msg === 'Server started');
    return {
      url: `http://127.0.0.1:${port}`,
      pid: child.pid!,
      hasLogged: (message: string) => logRecords.some(record => record.msg === message),
      clearLog: () => logRecords.splice(0),
      waitForLog,
      stop,
    };
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
