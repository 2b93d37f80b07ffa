import { PERMIT } from '../../server/testing';

/** A new agency, and a citizen with a submitted case there that needs a visit. */
export async function filedCase(server, details = {}) {
  const agency = await server.agency({
    procedures: [{ ...PERMIT, needsAppointment: true }],
    ...details,
  });
  const citizen = await server.citizen(agency);
  return { agency, citizen, ...(await citizen.fileCase()) };
}
