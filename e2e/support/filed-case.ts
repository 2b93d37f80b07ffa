import { PERMIT } from '../../server/testing';

/** A new agency, and a citizen with a submitted case there that needs a visit. */
export async function filedCase(server, details = {}) {
  const agency = await server.agency({
    procedures: [
      {
        ...PERMIT,
        needsAppointment: true,
        offices: [{ name: 'Town hall', address: '1 Main Street' }],
      },
    ],
    ...details,
  });
  const citizen = await server.citizen(agency);
  return { agency, citizen, ...(await citizen.fileCase()) };
}
