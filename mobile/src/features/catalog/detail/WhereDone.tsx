import type { Procedure } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Card, Row, Text } from '@/components/ui';
import { useDetailText } from './text';

const sentences = (...parts: (string | false)[]) => parts.filter(Boolean).join(' ');

/** For a procedure that involves an office: what is done in the app, and what there. */
export function WhereDone({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  const { mode, fields, requiredDocs, requirements, needsSignature, needsAppointment } = procedure;
  const mustAttend = mode === 'in_person' || needsAppointment;
  if (!mustAttend && mode === 'online') return null;

  const inApp = sentences(
    fields.length > 0 && t('fillForm'),
    requiredDocs.length > 0 && t('attach'),
    needsSignature && t('sign'),
    t('submit'),
    needsAppointment && t('book'),
  );
  const atOffice = sentences(
    t(needsAppointment ? 'attendBooked' : 'attend'),
    requiredDocs.length + requirements.length > 0 && t('bring'),
  );
  return (
    <Card title={t('where')} icon="signpost">
      {mustAttend ? (
        <View className="gap-2">
          <View className="rounded-field bg-inset p-3">
            <Row icon="smartphone" title={t('inApp')} hint={inApp} />
          </View>
          <View className="rounded-field bg-inset p-3">
            <Row icon="account-balance" title={t('atOffice')} hint={atOffice} />
          </View>
        </View>
      ) : (
        <Text>{t('eitherWay')}</Text>
      )}
    </Card>
  );
}
