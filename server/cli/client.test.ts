import { Command } from 'commander';
import { afterEach, expect, test, vi } from 'vitest';
import { withServerOptions } from './client';

afterEach(() => void vi.unstubAllEnvs());

const urlFor = (...words: string[]) =>
  withServerOptions(new Command())
    .action(() => {})
    .parse(['--key', 'key', ...words], { from: 'user' })
    .opts().url;

test('with the server’s own settings loaded, commands go to that server', () => {
  vi.stubEnv('GOVPROC_URL', undefined);
  vi.stubEnv('PORT', '8443');
  vi.stubEnv('PUBLIC_URL', 'https://localhost:8443');
  expect(urlFor()).toBe('http://127.0.0.1:8443');
  vi.stubEnv('TLS_CERT_FILE', 'fullchain.pem');
  expect(urlFor()).toBe('https://localhost:8443');
});

test('an address without its scheme is explained', () => {
  expect(() => urlFor('--url', 'localhost:8080')).toThrow('https:// or http://');
});
