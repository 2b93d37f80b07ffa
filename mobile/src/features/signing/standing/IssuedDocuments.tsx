import type { Attachment, CaseDetail } from '@govproc/core/cases';
import { Fragment } from 'react';
import { Card, Divider, ErrorNotice } from '@/components/ui';
import { CaseFile } from '@/features/documents';
import { useHeldDocuments } from './queries';
import { StandingBadge, StandingFacts } from './Standing';
import { useStandingText } from './text';

function Results({ caseId, files }: { caseId: string; files: Attachment[] }) {
  const t = useStandingText();
  const { data, error, refetch } = useHeldDocuments(caseId);
  return (
    <Card title={t('results')} icon="workspace-premium">
      {files.map((file, index) => {
        const held = data?.items.find(({ fileKey }) => fileKey === file.fileKey);
        return (
          <Fragment key={file.id}>
            {index > 0 && <Divider />}
            {held?.standing && <StandingBadge standing={held.standing} />}
            <CaseFile file={file} />
            {held && <StandingFacts held={held} />}
          </Fragment>
        );
      })}
      {!data && <ErrorNotice error={error} onRetry={refetch} />}
    </Card>
  );
}

/** What the agency issued in a case, and whether each still holds. */
export function IssuedDocuments({ detail: { id, attachments } }: { detail: CaseDetail }) {
  const files = attachments.filter(({ role }) => role === 'result');
  return files.length > 0 ? <Results caseId={id} files={files} /> : null;
}
