import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTempDirectory } from '../node/tempDirectories';

export interface IppPrinter {
  uri: string;
  /** Holds the document of each job. */
  spoolDirectory: string;
}

const HOST = 'localhost';
const START_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

/** Runs CUPS's reference printer, ippeveprinter, on loopback for the duration of `operation`. */
export async function withIppPrinter(
  operation: (printer: IppPrinter) => Promise<void>,
): Promise<void> {
  const directory = createTempDirectory();
  const spoolDirectory = path.join(directory, 'spool');
  await mkdir(spoolDirectory);
  const busSocket = path.join(directory, 'bus');
  const busAddress = `unix:path=${busSocket}`;
  const port = await findFreePort();

  const daemons: ChildProcess[] = [];
  const startDaemon = async (command: string, daemonArguments: string[]): Promise<void> => {
    const env = { ...process.env, DBUS_SYSTEM_BUS_ADDRESS: busAddress };
    const daemon = spawn(command, daemonArguments, { env, stdio: 'ignore' });
    await once(daemon, 'spawn');
    daemons.unshift(daemon);
  };
  try {
    // ippeveprinter needs a D-Bus to start, even with DNS-SD off, so it gets a private one.
    await startDaemon('dbus-daemon', ['--session', '--nofork', `--address=${busAddress}`]);
    await waitUntil('dbus-daemon', () => existsSync(busSocket));
    await startDaemon('/usr/sbin/ippeveprinter', [
      ...['-r', 'off', '-n', HOST, '-p', String(port), '-k', '-d', spoolDirectory],
      ...['-c', '/bin/true', '-f', 'application/pdf', 'TestPrinter'],
    ]);
    await waitUntil('ippeveprinter', () => isListening(port));
    await operation({ uri: `ipp://${HOST}:${port}/ipp/print`, spoolDirectory });
  } finally {
    for (const daemon of daemons) {
      if (daemon.kill()) await once(daemon, 'exit');
    }
  }
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function waitUntil(name: string, isReady: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadlineMs)
      throw new Error(`${name} did not start in ${START_TIMEOUT_MS} ms.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
