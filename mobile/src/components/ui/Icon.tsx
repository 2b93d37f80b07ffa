import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Text, View } from 'react-native';
import { SOFT_BACKGROUND, useColors, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
}

/** Decoration only: what an icon means is always also said in text or in a label. */
export function Icon({ name, size = 22, color = 'muted' }: Props & { color?: ColorName }) {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className="glyph"
      style={{
        width: size,
        height: size,
        fontSize: size,
        lineHeight: size,
        fontFamily: MaterialIcons.getFontFamily(),
        color: colors[color],
      }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
}

export function IconCircle({ name, size = 44, tone = 'brand' }: Props & { tone?: Tone }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${SOFT_BACKGROUND[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
