/** How often the server sends a `ping` frame, by which a client tells a dead link from a quiet one. */
export const HEARTBEAT_MS = 25_000;

/** A refused socket closes with this plus the HTTP status, and the error's code as the reason. */
export const REFUSED = 4000;
