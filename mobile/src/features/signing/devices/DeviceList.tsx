import type { SigningDevice } from '@govproc/core/signing';
import { Pending } from '@/components/layout';
import { Badge, Button, Card, ErrorNotice, IconButton, Notice, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { Sensor } from '@/services/biometrics';
import { PasswordField, usePasswordForm } from '../PasswordField';
import { useBiometrics, useDevices, useEnrol, useRevoke } from './queries';
import { useText } from './text';

function Device({ device, isThisPhone }: { device: SigningDevice; isThisPhone: boolean }) {
  const t = useText();
  const format = useFormat();
  const { keyId, name, createdAt, lastUsedAt } = device;
  const revoke = useRevoke(keyId);
  const hint = t(lastUsedAt ? 'lastUsed' : 'added', { date: format.date(lastUsedAt ?? createdAt) });
  return (
    <Card>
      {isThisPhone && <Badge tone="success" label={t('thisPhone')} />}
      <Row icon="smartphone" title={name} hint={hint}>
        <IconButton
          icon="delete-outline"
          color="danger"
          label={t('revoke', { name })}
          disabled={revoke.isPending}
          onPress={() => revoke.mutate()}
        />
      </Row>
      <ErrorNotice error={revoke.error} />
    </Card>
  );
}

function Enrolment({ sensor }: { sensor: Sensor }) {
  const t = useText();
  const enrol = useEnrol();
  const { control, handleSubmit } = usePasswordForm();
  const submit = handleSubmit(({ password }) => enrol.isPending || enrol.mutate(password));
  return (
    <Card title={t('addThisPhone')} icon={sensor}>
      <Text variant="small" tone="muted">
        {t('sharedPhone')}
      </Text>
      <PasswordField control={control} onSubmit={submit} error={enrol.error} />
      <Button label={t('turnOn')} busy={enrol.isPending} onPress={submit} />
    </Card>
  );
}

export function DeviceList() {
  const t = useText();
  const devices = useDevices();
  const { sensor, keyId } = useBiometrics();
  if (!devices.data) return <Pending query={devices} />;
  const { items } = devices.data;
  const isListed = items.some((device) => device.keyId === keyId);
  return (
    <>
      {items.map((device) => (
        <Device key={device.keyId} device={device} isThisPhone={device.keyId === keyId} />
      ))}
      {items.length === 0 && (
        <Text weight="semibold" className="text-center">
          {t('none')}
        </Text>
      )}
      {!isListed && (sensor ? <Enrolment sensor={sensor} /> : <Notice text={t('noSensor')} />)}
    </>
  );
}
