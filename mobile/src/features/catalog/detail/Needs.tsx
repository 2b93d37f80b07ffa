import { guestMayFile, type Procedure } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Card, Row } from '@/components/ui';
import { useRuleText } from './rule-text';
import { useDetailText } from './text';

/** What filing takes besides answers and documents. Only what is needed is listed. */
export function Needs({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  const ruleText = useRuleText(procedure);
  const all = [
    { name: 'account', icon: 'person', needed: !guestMayFile(procedure) },
    { name: 'signature', icon: 'draw', needed: procedure.needsSignature },
    { name: 'appointment', icon: 'event', needed: procedure.needsAppointment },
    { name: 'location', icon: 'place', needed: procedure.needsLocation },
  ] as const;
  const needs = all.filter(({ needed }) => needed);
  if (needs.length === 0) return null;

  return (
    <Card title={t('needs')} icon="flag">
      {needs.map(({ name, icon }) => (
        <View key={name} testID={`needs-${name}`} className="gap-3">
          <Row icon={icon} title={t(name)} hint={t(`${name}Hint`)} />
          {name === 'signature' &&
            procedure.signers?.map(({ key, label, when }) => (
              <Row
                key={key}
                icon="group"
                title={t('alsoSigns', { who: label })}
                hint={[when && ruleText(when), t('alsoSignsHint')].filter(Boolean).join('\n')}
              />
            ))}
        </View>
      ))}
    </Card>
  );
}
