import { readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createSecureContext } from 'node:tls';
import type { Config } from '../config';
import { errorCode, OperatorError } from '../errors';

export const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;
const EVERY_INTERFACE = /^(0\.0\.0\.0|::)$/;
const MIN_SECRET_LENGTH = 16;

export const listeningHost = ({ HOST = '127.0.0.1' }: Config) => HOST;

/** Refuses settings that would put citizens' data on a network unprotected. */
export function checkExposure(config: Config): void {
  const { TLS_CERT_FILE, TRUSTED_PROXIES, PUBLIC_URL, demo } = config;
  if (demo) return;
  const secureAddress = PUBLIC_URL?.startsWith('https:');
  if (!LOOPBACK.test(listeningHost(config))) {
    if (!TLS_CERT_FILE && !TRUSTED_PROXIES) {
      throw new OperatorError(
        'HOST: To listen beyond this machine, set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that ends TLS',
      );
    }
    if (!secureAddress)
      throw new OperatorError(
        'PUBLIC_URL: Set the https:// address at which citizens reach this server',
      );
  }
  for (const name of secureAddress ? (['ADMIN_KEY', 'KEYS_SECRET'] as const) : []) {
    if ((config[name]?.length ?? Infinity) < MIN_SECRET_LENGTH) {
      throw new OperatorError(
        `${name}: Use at least ${MIN_SECRET_LENGTH} random characters on a public server`,
      );
    }
  }
}

export function readCertificate(config: Config) {
  if (!config.TLS_CERT_FILE) return null;
  const [cert, key] = (['TLS_CERT_FILE', 'TLS_KEY_FILE'] as const).map((name) => {
    try {
      return readFileSync(config[name] ?? '');
    } catch (error) {
      throw new OperatorError(`${name}: Cannot read ${config[name]} (${errorCode(error)})`);
    }
  });
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE, TLS_KEY_FILE: Use a PEM certificate and its own key (${errorCode(error)})`,
    );
  }
  return { cert, key };
}

/** The server's address when `PUBLIC_URL` gives none: one that a phone nearby can reach too. */
export function ownUrl(config: Config, port: number): string {
  let host = listeningHost(config);
  if (EVERY_INTERFACE.test(host)) {
    const addresses = Object.values(networkInterfaces()).flat();
    host =
      addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1';
  }
  return `${config.TLS_CERT_FILE ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
