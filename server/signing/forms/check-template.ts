import type { ProcedureContent } from '@govproc/core/catalog';
import { boxValues } from '../pdf/fill/box-values';
import { withSignable, type SignableDocument } from '../pdf/open-signable';
import { refusal, Refused } from '../pdf/refusals';
import { chooseBox } from './choose-box';
import { templateValues } from './template-values';

type Templated = Pick<ProcedureContent, 'fields' | 'groups' | 'template' | 'signers'>;

async function problemOf(work: () => unknown): Promise<string[]> {
  try {
    await work();
    return [];
  } catch (error) {
    if (error instanceof Refused) return [error.message];
    throw error;
  }
}

/** Tries every option in its box, so that no citizen's answer can be one that the form refuses. */
async function fillProblems(document: SignableDocument, { template, fields }: Templated) {
  const problems: string[] = [];
  for (const fill of template?.fills ?? []) {
    const names = [fill.into].flat();
    const boxes = document.boxes.filter(
      ({ name, kind }) => kind !== 'signature' && names.includes(name),
    );
    const missing = names.filter((name) => !boxes.some((box) => box.name === name));
    problems.push(...missing.map((name) => `The PDF has no field "${name}" that can be filled.`));
    if (missing.length > 0 || boxes.every(({ kind }) => kind === 'text')) continue;

    const field = fields.find(({ key }) => key === fill.answer);
    const form = { fields: field ? [{ ...field, group: undefined }] : [] };
    const tried = fill.option
      ? [fill.option]
      : field?.multiple
        ? [field.options ?? []]
        : (field?.options ?? ['any text']);
    for (const answer of tried) {
      const source = {
        form,
        answers: { [fill.answer ?? '']: answer },
        facts: { [fill.value ?? '']: 'any text' },
        locale: 'en',
      };
      const { values } = templateValues([{ ...fill, entry: 1 }], boxes, source);
      problems.push(...(await problemOf(() => boxValues({ ...document, boxes }, values))));
    }
  }
  return problems;
}

async function boxProblems(document: SignableDocument, { template, signers = [] }: Templated) {
  const others = [template?.sealField, ...signers.map(({ signField }) => signField)];
  const taken = new Set(template?.fills.flatMap(({ into }) => into));
  const problems: string[] = [];
  for (const signField of [template?.signField, ...others.filter(Boolean)]) {
    const check = async () => {
      const chosen = await chooseBox(document, signField);
      if (chosen.placement && taken.has(chosen.signField))
        throw new Refused(
          'unknown_box',
          `The box "${chosen.signField}" is named for two things. Take it out of one.`,
        );
      taken.add(chosen.signField);
    };
    problems.push(...(await problemOf(check)));
  }
  return problems;
}

/** Why a procedure could not be filed on its template; nothing if it can. */
export async function checkTemplate({
  pdf,
  procedure,
}: {
  pdf: Uint8Array;
  procedure: Templated;
}): Promise<string[]> {
  const result = await withSignable(pdf, async (document) =>
    document.signatures > 0
      ? refusal('already_signed')
      : [...(await boxProblems(document, procedure)), ...(await fillProblems(document, procedure))],
  );
  return Array.isArray(result) ? [...new Set(result)] : [result.message];
}
