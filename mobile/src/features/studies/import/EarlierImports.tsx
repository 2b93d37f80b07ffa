import { router } from 'expo-router';
import { Card, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useImports } from './queries';
import { useText } from './text';
import { useTally } from './use-tally';

export function EarlierImports() {
  const t = useText();
  const format = useFormat();
  const tally = useTally();
  const imports = useImports().data?.items ?? [];
  if (imports.length === 0) return null;
  return (
    <>
      <Text variant="section" level={2} className="pt-2">
        {t('earlier')}
      </Text>
      <Card>
        {imports.map((item) => (
          <Row
            key={item.id}
            icon="history"
            title={format.dateTime(item.createdAt)}
            hint={tally(item).size}
            onPress={() => router.push({ pathname: '/import/[id]', params: { id: item.id } })}
          />
        ))}
      </Card>
    </>
  );
}
