import type { TestAgency, TestCitizen } from '../../testing';

/** The citizen shows a code at the agency's desk, with a document that bears their ID number. */
export async function confirmAtDesk(
  agency: TestAgency,
  citizen: TestCitizen,
  fullName = citizen.user.fullName,
) {
  const { code } = await citizen.with({ 'x-agency-id': agency.id }).post('/users/me/identity-code');
  return agency.post('/office/identities', { code, fullName, nationalId: citizen.user.nationalId });
}
