import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import { createApiClient } from './api';
import { API_PORT } from './environment';

const PORT = API_PORT + 1;
const START_TIMEOUT_MS = 120_000;

// Holds a temporary database until its standard input closes.
const DATABASE_SCRIPT = `
import sys
from dev.databases import create_temporary_database
with create_temporary_database() as url:
    print(url, flush=True)
    sys.stdin.read()
`;

function spawnPython(pythonArguments, env) {
  return spawn('poetry', ['-C', 'server', 'run', 'python', ...pythonArguments], {
    env: { ...process.env, ...env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}

/** Creates a server that a test may kill and start again, on a database of its own. */
export async function createServerProcess() {
  const url = `http://127.0.0.1:${PORT}`;
  const databaseProcess = spawnPython(['-c', DATABASE_SCRIPT]);
  const [databaseUrl] = await once(createInterface(databaseProcess.stdout), 'line');
  let serverProcess = null;

  async function start() {
    const env = { DATABASE_URL: databaseUrl, DEMO_DATA: 'false', HOST: '127.0.0.1', PORT };
    serverProcess = spawnPython(['-m', 'dev'], env);
    const checkReadiness = () => createApiClient(null, url).get('/health/ready');
    await expect(checkReadiness).toPass({ timeout: START_TIMEOUT_MS });
  }

  async function kill() {
    if (serverProcess?.kill('SIGKILL')) await once(serverProcess, 'exit');
  }

  async function destroy() {
    await kill();
    databaseProcess.stdin.end();
    await once(databaseProcess, 'exit');
  }

  return { url, start, kill, destroy };
}
