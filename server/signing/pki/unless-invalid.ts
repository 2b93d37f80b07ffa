/** ASN.1 readers and OpenSSL throw many kinds of error at bytes that they cannot use. */
export function unlessInvalid<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}
