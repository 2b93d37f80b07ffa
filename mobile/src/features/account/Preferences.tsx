import { View } from 'react-native';
import { Card, Chip, Text } from '@/components/ui';
import { changeSettings, useSettings, type Settings } from '@/state/settings';
import { useText } from './text';

interface SettingProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: [Settings[Name], string][];
}

function Setting<Name extends keyof Settings>({ name, label, options }: SettingProps<Name>) {
  const chosen = useSettings()[name];
  return (
    <View className="gap-1.5">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(([value, text]) => (
          <Chip
            key={value ?? 'phone'}
            role="radio"
            label={text}
            selected={value === chosen}
            onPress={() => changeSettings({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}

export function Preferences() {
  const t = useText();
  const automatic: [undefined, string] = [undefined, t('followPhone')];
  return (
    <Card title={t('preferences')} icon="tune">
      {/* Each language is named in itself, so that its speakers can always find it. */}
      <Setting
        name="language"
        label={t('language')}
        options={[automatic, ['en', 'English'], ['es', 'Español']]}
      />
      <Setting
        name="scheme"
        label={t('appearance')}
        options={[automatic, ['light', t('light')], ['dark', t('dark')]]}
      />
    </Card>
  );
}
