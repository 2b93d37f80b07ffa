import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import NativeFormData from 'react-native/Libraries/Network/FormData';

const BOUNDARY = 'a-boundary-for-tests';

/** Node's FormData, which test set-up needs, with React Native's `append` and `getParts` for the app. */
export class PhoneFormData extends FormData {
  native = new NativeFormData();
  append(name, value) {
    this.native.append(name, value);
  }
}

function multipart(form) {
  const parts = form.native
    .getParts()
    .flatMap(({ headers, uri, string }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      uri ? readFileSync(uri.replace('file://', '')) : string,
      '\r\n',
    ]);
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

/** The phone's networking, over real HTTP. */
export class PhoneXMLHttpRequest {
  upload = {};

  open(method, url) {
    this.outgoing = request(url, { method, agent: false });
    this.outgoing.on('error', () => this.onerror?.());
    this.outgoing.on('response', (incoming) => {
      const chunks = [];
      incoming.on('data', (chunk) => chunks.push(chunk));
      incoming.on('end', () => {
        const bytes = Buffer.concat(chunks);
        this.status = incoming.statusCode;
        this.getResponseHeader = (name) => incoming.headers[name.toLowerCase()] ?? null;
        this.response =
          this.responseType === 'arraybuffer' ? new Uint8Array(bytes).buffer : bytes.toString();
        this.onload?.();
      });
    });
  }

  setRequestHeader(name, value) {
    this.outgoing.setHeader(name, value);
  }

  send(body) {
    if (body instanceof PhoneFormData) {
      this.setRequestHeader('Content-Type', `multipart/form-data; boundary=${BOUNDARY}`);
      this.outgoing.end(multipart(body));
    } else {
      this.outgoing.end(body);
    }
  }

  abort() {
    this.outgoing.destroy();
  }
}
