import type { Attachment } from '@govproc/core/cases';
import { Card, type IconName } from '@/components/ui';
import { CaseFile } from '@/features/documents';

export function CaseFiles({
  title,
  icon,
  files,
}: {
  title: string;
  icon: IconName;
  files: Attachment[];
}) {
  if (files.length === 0) return null;
  return (
    <Card title={title} icon={icon}>
      {files.map((file) => (
        <CaseFile key={file.id} file={file} />
      ))}
    </Card>
  );
}
