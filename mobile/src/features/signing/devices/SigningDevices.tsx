import { useState } from 'react';
import { Row, Sheet } from '@/components/ui';
import { DeviceList } from './DeviceList';
import { useText } from './text';

/** Profile's row for the devices that can sign with biometrics. */
export function SigningDevices() {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="fingerprint" title={t('title')} hint={t('hint')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon="fingerprint"
        title={t('title')}
        message={t('intro')}
      >
        <DeviceList />
      </Sheet>
    </>
  );
}
