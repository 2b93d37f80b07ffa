import type { MailSettings } from '@govproc/core/notifications';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Button, Card, ErrorNotice, Notice, Toggle } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useApi } from '@/state/api';
import { keepOffline } from '@/state/queries';
import { useUser } from '@/state/session';
import { askPermission, changePushSettings, usePermission, usePushSettings } from './preferences';
import { useText } from './text';

const PATH = '/notifications/settings';

function EmailToggle() {
  const t = useText();
  const api = useApi();
  const queries = useQueryClient();
  const queryKey = [...api.scope, 'mail-settings'];
  const saved = useQuery({
    queryKey,
    queryFn: () => api.get<MailSettings>(PATH),
    persister: keepOffline(api),
  });
  const save = useMutation({
    mutationFn: (settings: MailSettings) => api.put(PATH, settings),
    onSuccess: () => queries.invalidateQueries({ queryKey }),
  });
  const shown = save.isPending ? save.variables : saved.data;
  if (!shown) return <ErrorNotice error={saved.error} onRetry={saved.refetch} />;
  return (
    <>
      <Toggle
        label={t('email')}
        hint={t('emailHint')}
        checked={shown.email}
        disabled={save.isPending}
        onChange={(email) => save.mutate({ email })}
      />
      <ErrorNotice error={save.error} />
    </>
  );
}

export function NotificationSettings() {
  const t = useText();
  const common = useCommonText();
  const user = useUser();
  const settings = usePushSettings();
  const permission = usePermission();
  return (
    <Card title={t('title')} icon="notifications">
      {permission?.granted === false && (
        <Notice tone="warning" text={t('blocked')}>
          <Button
            small
            variant="outlined"
            label={permission.canAskAgain ? t('allow') : common('openSettings')}
            onPress={() => (permission.canAskAgain ? askPermission() : Linking.openSettings())}
          />
        </Notice>
      )}
      {user && (
        <Toggle
          label={t('updates')}
          hint={t('updatesHint')}
          checked={settings.updates}
          onChange={(updates) => changePushSettings({ updates })}
        />
      )}
      <Toggle
        label={t('reminders')}
        hint={t('remindersHint')}
        checked={settings.reminders}
        onChange={(reminders) => changePushSettings({ reminders })}
      />
      {user && <EmailToggle />}
    </Card>
  );
}
