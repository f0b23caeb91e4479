import { Pressable, StyleSheet, View } from 'react-native';
import { gutters, radii, TAB_BAR_HEIGHT } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { CountBadge } from './Badge';
import { ButtonGroup } from './ButtonGroup';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';
import { BottomFade } from './BottomFade';

export interface Tab {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
  isSelected: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const styles = useStyles(createStyles);
  const bottom = useBottomInset();
  return (
    <>
      <BottomFade color="background" />
      <View style={[styles.container, { bottom }]}>
        <ButtonGroup role="tablist" style={styles.bar}>
          {tabs.map(
            ({
              label,
              icon,
              selectedIcon,
              badgeCount = 0,
              isSelected,
              onPress,
            }) => (
              <Pressable
                key={label}
                role="tab"
                aria-label={
                  badgeCount > 0 ? `${label}, ${badgeCount} unread` : label
                }
                aria-selected={isSelected}
                onPress={onPress}
                style={({ pressed }) => [
                  styles.tab,
                  (isSelected || pressed) && styles.selectedTab,
                ]}
              >
                <View>
                  <Icon
                    name={isSelected ? selectedIcon : icon}
                    size={24}
                    color={isSelected ? 'text' : 'textMetadata'}
                  />
                  {badgeCount > 0 && (
                    <View style={styles.badge}>
                      <CountBadge count={badgeCount} />
                    </View>
                  )}
                </View>
                <Text
                  variant="caption"
                  color={isSelected ? 'text' : 'textMetadata'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  numberOfLines={1}
                  style={isSelected && styles.selectedLabel}
                >
                  {label}
                </Text>
              </Pressable>
            ),
          )}
        </ButtonGroup>
      </View>
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: gutters.list,
      right: gutters.list,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: { width: '100%', maxWidth: 420, height: TAB_BAR_HEIGHT, padding: 4 },
    tab: {
      flexGrow: 1,
      minWidth: 56,
      height: '100%',
      paddingHorizontal: 6,
      borderRadius: radii.capsule,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectedTab: { backgroundColor: colors.selectedFill },
    selectedLabel: { fontFamily: fonts.semiBold },
    badge: {
      position: 'absolute',
      top: -6,
      left: 18,
      width: 44,
      alignItems: 'flex-start',
    },
  });
}
