import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import { Text } from './Text';

const AVATAR_SIZES = {
  small: { diameter: 24, textVariant: 'tiny', borderWidth: 0 },
  compact: { diameter: 32, textVariant: 'badge', borderWidth: 0 },
  medium: { diameter: 44, textVariant: 'rowTitle', borderWidth: 0 },
  large: { diameter: 52, textVariant: 'heading', borderWidth: 2 },
  hero: { diameter: 84, textVariant: 'tabTitle', borderWidth: 3 },
} as const;

const NAME_TONES: Tone[] = ['accent', 'info', 'waiting', 'success'];

interface AvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
}

/** Returns the first letter of the first two words, skipping "&" and "and". */
function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .filter((word) => word !== 'and')
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'accent';
}

export function Avatar({
  name,
  size = 'medium',
  tone = getNameTone(name),
}: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const { diameter, textVariant, borderWidth } = AVATAR_SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: diameter,
          height: diameter,
          borderWidth,
          borderColor: colors.surface,
          backgroundColor: tones[tone].background,
        },
      ]}
    >
      <Text variant={textVariant} allowFontScaling={false} style={{ color: tones[tone].text }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
