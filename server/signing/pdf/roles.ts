/** An application names its own signature boxes so, whatever the agency's form calls them. */
export const APPLICANT_BOX = 'role:applicant';
export const SEAL_BOX = 'role:seal';
export const signerBox = (key: string) => `role:signer:${key}`;

/** Asks for blank space, although the file may have boxes. */
export const NO_BOX = 'none';

/** The entry of a signature field that holds its role. */
export const ROLE_KEY = 'GOVP_Role';
