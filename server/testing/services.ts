import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { AwsClient } from 'aws4fetch';
import { freePorts, startProgram } from './processes';
import { requireTool } from './tools';

/** PostgreSQL refuses to run as root. */
const NOBODY = 65_534;

/** A PostgreSQL of the test's own, with its default durability, which it may crash. */
export async function startPostgres() {
  const programs = dirname(requireTool('initdb') ?? 'initdb');
  const folder = await mkdtemp(join(tmpdir(), 'govproc-postgres-'));
  const options = { cwd: folder, ...(process.getuid?.() === 0 && { uid: NOBODY, gid: NOBODY }) };
  if (options.uid) await chown(folder, NOBODY, NOBODY);
  const setUp = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'];
  await promisify(execFile)(join(programs, 'initdb'), setUp, options);

  const [port] = await freePorts(1);
  const command = [
    join(programs, 'postgres'),
    '-D',
    folder,
    '-h',
    '127.0.0.1',
    '-p',
    `${port}`,
    '-k',
    '',
  ];
  const start = () =>
    startProgram(command, options, (output) => output.includes('ready to accept'));
  let running = await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash: () => running.stop('SIGQUIT'),
    start: async () => void (running = await start()),
    async stop() {
      await running.stop('SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** An S3-compatible store of the test's own, with one bucket. `env` leads a server to it. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'govproc-seaweed-'));
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portFlags.length);
  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'govproc',
    S3_ACCESS_KEY_ID: 'test-access-key',
    S3_SECRET_ACCESS_KEY: 'test-secret-key',
  };
  const { S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey } = env;
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const command = [
    ...'weed server -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none'.split(
      ' ',
    ),
    ...'-master.volumeSizeLimitMB=64 -volume.max=32 -volume.minFreeSpace=0 -filer.localSocket=filer.sock'.split(
      ' ',
    ),
    ...'-s3 -s3.config=s3.json -s3.port.iceberg=0 -s3.localSocket=s3.sock'.split(' '),
    ...portFlags.map((flag, at) => `-${flag}=${ports[at]}`),
  ];
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  const bucket = `${env.S3_ENDPOINT}/${env.S3_BUCKET}`;
  const start = () =>
    startProgram(command, { cwd: folder, env: { PATH: process.env.PATH } }, async () => {
      await client.fetch(bucket, { method: 'PUT' });
      return (await client.fetch(`${bucket}/ready`, { method: 'PUT', body: 'ready' })).ok;
    });
  let running = await start();
  return {
    env,
    /** Calls the bucket itself, as its owner would. */
    call: (path: string, init?: RequestInit) => client.fetch(bucket + path, init),
    crash: () => running.stop('SIGKILL'),
    start: async () => void (running = await start()),
    async stop() {
      await running.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
