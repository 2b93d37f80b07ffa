import type { Office } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Card, Divider, Icon, Text, type IconName } from '@/components/ui';
import { ShowMore } from '../ShowMore';
import { OutsideLink } from './OutsideLink';
import { phonesIn } from './phones';
import { useDetailText } from './text';

const FIRST_OFFICES = 3;

function Detail({ icon, text }: { icon: IconName; text?: string }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} />
      <Text variant="small" tone="muted" selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function OfficeDetails({ office: { name, address, hours, phone = '' } }: { office: Office }) {
  const t = useDetailText();
  const phones = phonesIn(phone);
  return (
    <View className="gap-2">
      <Text weight="semibold">{name}</Text>
      <Detail icon="place" text={address} />
      <Detail icon="schedule" text={hours} />
      {phones[0]?.shown !== phone && <Detail icon="call" text={phone} />}
      {phones.map(({ shown, address: number }, index) => (
        <OutsideLink key={index} icon="call" label={t('call', { phone: shown })} address={number} />
      ))}
    </View>
  );
}

export function Offices({ offices }: { offices?: Office[] }) {
  const t = useDetailText();
  if (!offices?.length) return null;
  return (
    <Card title={t('offices')} icon="account-balance">
      <ShowMore items={offices} first={FIRST_OFFICES}>
        {(office, index) => (
          <View key={index} className="gap-3">
            {index > 0 && <Divider />}
            <OfficeDetails office={office} />
          </View>
        )}
      </ShowMore>
    </Card>
  );
}
