import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import type { Command } from 'commander';
import { slug } from '../catalog/cli';
import { OperatorError } from '../platform/errors';
import type { DraftProcedure } from '../signing/cli';
import { localeOption } from './catalog-file';
import { plain, printJson, type OutputOptions } from './output';

interface Options extends OutputOptions {
  id?: string;
  locale?: string;
  signField?: string;
}

/** To the error stream, so that the catalog alone can be sent to a file. */
function explain({ procedure, signatureFields, notes }: DraftProcedure) {
  const tell = (line: string) => console.error(plain(line));
  tell(`${procedure.name}: ${procedure.fields?.length} questions.`);
  for (const { name, label, page, someoneElses } of signatureFields)
    tell(
      `Signature box "${name}", page ${page}: ${label}${someoneElses ? ' (seems to be someone else’s)' : ''}`,
    );
  for (const { message } of notes) tell(`Check: ${message}`);
  tell('Save the catalog beside the PDF, and publish it with `govproc catalog import`.');
}

export function defineFromPdf(command: Command): void {
  command
    .description('Turn an official PDF form into a procedure; needs no server')
    .argument('<file>', 'a PDF with form fields')
    .option('--id <id>', 'the procedure’s id; by default from the file’s name')
    .addOption(localeOption('the form’s language and date order; by default its own'))
    .option('--sign-field <name>', 'the applicant’s signature box, or "none"')
    .option('--json', 'print {procedure, signatureFields, notes} in place of a catalog')
    .action(async (path: string, options: Options) => {
      const { procedureFromPdf } = await import('../signing/cli');
      const { name, base } = parse(path);
      const id = options.id ?? slug(name);
      const draft = await procedureFromPdf({ ...options, id, pdf: await readFile(path) });
      if (!draft.ok) throw new OperatorError(draft.message);
      const { signatureFields, notes } = draft;
      const procedure = {
        ...draft.procedure,
        template: { fileKey: `file:${base}`, ...draft.procedure.template },
      };
      if (options.json) return printJson({ procedure, signatureFields, notes });
      console.log(JSON.stringify({ items: [procedure] }, null, 2));
      explain(draft);
    });
}
