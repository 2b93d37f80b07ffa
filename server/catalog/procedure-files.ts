import type { ProcedureContent } from '@govproc/core/catalog';

/** In a catalog file, `file:forms/permit.pdf` stands for the key that this file will have. */
export const LOCAL_FILE = 'file:';

export const localPath = (fileKey: string) =>
  fileKey.startsWith(LOCAL_FILE) ? fileKey.slice(LOCAL_FILE.length) : undefined;

/** The files that a procedure names, each with the place where it does. */
export function filesOf({ template, blankForms = [] }: ProcedureContent) {
  const forms = blankForms.flatMap(({ fileKey }, at) =>
    fileKey ? { fileKey, path: ['blankForms', at, 'fileKey'] } : [],
  );
  return template
    ? [{ fileKey: template.fileKey, path: ['template', 'fileKey'] }, ...forms]
    : forms;
}

export function withFileKeys(
  procedure: ProcedureContent,
  replace: (fileKey: string) => string,
): ProcedureContent {
  const { template, blankForms } = procedure;
  const renamed = <Named extends { fileKey?: string }>(named: Named): Named =>
    named.fileKey ? { ...named, fileKey: replace(named.fileKey) } : named;
  return {
    ...procedure,
    ...(blankForms && { blankForms: blankForms.map(renamed) }),
    ...(template && { template: renamed(template) }),
  };
}
