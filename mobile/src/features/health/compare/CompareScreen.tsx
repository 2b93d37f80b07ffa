import type { Study, StudySummary } from '@govproc/core/studies';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Pending, Screen } from '@/components/layout';
import { Card, CardFooter, EmptyState, Row, Sheet, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { addStudy } from '../links';
import { OlderStudies } from '../OlderStudies';
import { usePersonName } from '../people/queries';
import { useComparison, useStudies } from '../queries';
import { useText } from '../text';
import { useWording } from '../wording';
import { ComparedRows, SIDES } from './ComparedRows';
import { useCompareText } from './text';

interface PickerProps {
  label: string;
  study: StudySummary;
  offered: Study[];
  onPick: (id: string) => void;
}

function StudyPicker({ label, study, offered, onPick }: PickerProps) {
  const t = useCompareText();
  const say = useWording();
  const large = useLargeText();
  const [open, setOpen] = useState(false);
  const pick = (id: string) => {
    setOpen(false);
    onPick(id);
  };
  return (
    <>
      <Card onPress={() => setOpen(true)} className={large ? '' : 'flex-1'}>
        <View className="grow">
          <Text variant="caption" weight="bold" tone="muted">
            {label}
          </Text>
          <Text variant="heading">{say.date(study.date)}</Text>
          <Text variant="caption" tone="muted">
            {say.lab(study.lab)}
          </Text>
        </View>
        <CardFooter action={t('change')} />
      </Card>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('choose')}>
        {offered.map(({ id, date, lab }) => (
          <Row
            key={id}
            icon="description"
            title={say.date(date)}
            hint={say.lab(lab)}
            onPress={() => pick(id)}
          />
        ))}
        <OlderStudies />
      </Sheet>
    </>
  );
}

function SideBySide({ studies, start }: { studies: Study[]; start: [string, string] }) {
  const t = useCompareText();
  const large = useLargeText();
  const [pair, setPair] = useState(start);
  const query = useComparison(...pair);
  const comparison = query.data;
  if (!comparison) return <Pending query={query} />;
  return (
    <>
      <View className={`gap-3 ${large ? '' : 'flex-row'}`}>
        {SIDES.map((side) => {
          const other = comparison[side === 'earlier' ? 'later' : 'earlier'].id;
          return (
            <StudyPicker
              key={side}
              label={t(side)}
              study={comparison[side]}
              offered={studies.filter(({ id }) => id !== other)}
              onPick={(id) => setPair([other, id])}
            />
          );
        })}
      </View>
      <ComparedRows comparison={comparison} />
    </>
  );
}

export function CompareScreen() {
  const t = useCompareText();
  const health = useText();
  const { query, studies } = useStudies();
  const { study = studies[0]?.id } = useLocalSearchParams<{ study?: string }>();
  const index = studies.findIndex(({ id }) => id === study);
  const neighbour = studies[index + 1] ?? studies[index - 1];
  return (
    <Screen title={health('compare')} subtitle={usePersonName()} query={query}>
      {study && neighbour ? (
        <SideBySide studies={studies} start={[study, neighbour.id]} />
      ) : (
        <EmptyState
          icon="compare-arrows"
          title={t('needTwo')}
          action={{ label: health('addStudy'), onPress: addStudy }}
        />
      )}
    </Screen>
  );
}
