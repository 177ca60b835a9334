import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import type { Icon } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { getTabAccessibilityProps } from '../../components/tabAccessibility';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface TabButtonProps {
  title: string;
  icon: Icon;
  index: number;
  tabCount: number;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
}

export function TabButton({
  title,
  icon: TabIcon,
  index,
  tabCount,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'onTabBar' : 'onTabBarInactive';
  return (
    <ScalePressable
      {...getTabAccessibilityProps(index, tabCount)}
      label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <View>
        <TabIcon size={22} color={colors[color]} variant={isSelected ? 'Bold' : 'Linear'} />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <Text variant="tiny" color={color} numberOfLines={1} allowFontScaling={false}>
        {title}
      </Text>
    </ScalePressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.tabBarSelected },
  badge: { position: 'absolute', top: -5, left: 14, width: 40, alignItems: 'flex-start' },
}));
