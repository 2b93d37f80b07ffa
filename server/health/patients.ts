import { LIMITS } from '@govproc/core/limits';
import type { Patient } from '@govproc/core/patients';
import { ApiError, type Context, notFound, timestamp } from '../platform';
import { checkDate } from './check-date';
import { eraseInSteps, eraseStudies } from './erase-studies';
import { studiesAbout } from './find-studies';
import { changeProfile, HOLDER, patientRow, type Person } from './profile';

export function listPatients(ctx: Context, userId: string): Promise<Patient[]> {
  return ctx.db
    .selectFrom('patients')
    .select(['id', 'name', 'birthDate'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** The name and birth date that head a person's reports and exports. */
export async function describePerson(ctx: Context, person: Person): Promise<Omit<Patient, 'id'>> {
  if (person.patientId !== HOLDER) {
    const { name, birthDate } = await patientRow(ctx, person);
    return { name, birthDate };
  }
  const { fullName } = await ctx.db
    .selectFrom('users')
    .select('fullName')
    .where('id', '=', person.userId)
    .executeTakeFirstOrThrow();
  return { name: fullName, birthDate: null };
}

export function addPatient(ctx: Context, userId: string, patient: Patient): Promise<Patient> {
  if (patient.birthDate) checkDate(ctx, patient.birthDate, 'birthDate');
  return changeProfile(ctx, userId, async (tx) => {
    const patients = await listPatients(tx, userId);
    const existing = patients.find(({ id }) => id === patient.id);
    if (existing?.name === patient.name && existing.birthDate === patient.birthDate)
      return existing;
    if (existing)
      throw new ApiError(409, 'patient_exists', 'This person is already saved with other details');
    if (patients.length >= LIMITS.patients)
      throw new ApiError(
        413,
        'no_room',
        `An account keeps ${LIMITS.patients} other people at most`,
      );
    await tx.db
      .insertInto('patients')
      .values({ ...patient, userId, choices: '{}', createdAt: timestamp(tx) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('Patient'));
    return patient;
  });
}

export function changePatient(
  ctx: Context,
  person: Person,
  details: Omit<Patient, 'id'>,
): Promise<Patient> {
  if (details.birthDate) checkDate(ctx, details.birthDate, 'birthDate');
  return changeProfile(ctx, person.userId, async (tx) => {
    const { id } = await patientRow(tx, person);
    await tx.db.updateTable('patients').set(details).where('id', '=', id).execute();
    return { id, ...details };
  });
}

export async function deletePatient(ctx: Context, person: Person): Promise<void> {
  await patientRow(ctx, person);
  await eraseInSteps(ctx, person.userId, (on) => studiesAbout(on, person));
  await changeProfile(ctx, person.userId, async (tx) => {
    const { id, userId } = await patientRow(tx, person);
    await eraseStudies(tx, await studiesAbout(tx, person).select(['id', 'resultCount']).execute());
    await tx.db
      .deleteFrom('health_notes')
      .where('userId', '=', userId)
      .where('patientId', '=', id)
      .execute();
    await tx.db.deleteFrom('patients').where('id', '=', id).execute();
  });
}
