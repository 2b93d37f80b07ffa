import type { BlankForm, Procedure } from '@govproc/core/catalog';
import { useMutation } from '@tanstack/react-query';
import { Button, Card, ErrorNotice } from '@/components/ui';
import { shareFile } from '@/services/sharing';
import { useApi } from '@/state/api';
import { OutsideLink } from './OutsideLink';
import { useDetailText } from './text';

function Download({
  form: { label, fileKey },
  procedureId,
}: {
  form: BlankForm;
  procedureId: string;
}) {
  const api = useApi();
  const download = useMutation({
    async mutationFn() {
      const { body, header } = await api.request<Uint8Array<ArrayBuffer>>(
        'GET',
        `/blank-forms/${fileKey}`,
        undefined,
        { anonymous: true, binary: true, query: { procedureId } },
      );
      const ending = /\.\w+(?="?(?:;|$))/.exec(header('Content-Disposition') ?? '')?.[0] ?? '';
      const name = label.slice(0, 80).replace(/\.\w{2,4}$/, '') + ending;
      await shareFile({ name, mime: header('Content-Type') ?? '', content: body });
    },
  });
  return (
    <>
      <Button
        small
        variant="soft"
        icon="download"
        label={label}
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}

export function BlankForms({ procedure: { id, blankForms = [] } }: { procedure: Procedure }) {
  const t = useDetailText();
  if (blankForms.length === 0) return null;
  return (
    <Card title={t('blankForms')} icon="description">
      {blankForms.map((form, index) =>
        form.url ? (
          <OutsideLink key={index} icon="open-in-new" label={form.label} address={form.url} />
        ) : (
          <Download key={index} form={form} procedureId={id} />
        ),
      )}
    </Card>
  );
}
