import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import type { Icon } from './icons';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({
  icon: TileIcon,
  tone = 'accent',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { background, text, graphic } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: background }]}>
      {size === 'large' ? (
        <TileIcon size={34} color={graphic} variant="Bulk" />
      ) : (
        <TileIcon size={20} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  large: { width: 72, height: 72, borderRadius: radii.summary },
});
