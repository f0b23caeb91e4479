import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { gutters, radii, TAB_BAR_HEIGHT } from '../theme/layout';
import { useMovementDuration } from '../theme/motion';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { CountBadge } from './Badge';
import { BottomFade } from './BottomFade';
import { ButtonGroup } from './ButtonGroup';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTabBarOffset } from './useBottomInset';

const BAR_PADDING = 4;

export interface Tab {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress(): void;
}

export function getTabAccessibilityLabel({ label, badgeCount }: Tab): string {
  return badgeCount > 0 ? `${label}, ${badgeCount} unread` : label;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();
  const [widthsByLabel, setWidthsByLabel] = useState<Record<string, number>>(
    {},
  );
  const tabWidths = tabs.map(tab => widthsByLabel[tab.label]);
  return (
    <>
      <BottomFade color="background" />
      <View style={[styles.container, { bottom }]}>
        <ButtonGroup role="tablist" style={styles.bar}>
          {tabWidths.every(Boolean) && (
            <TabPill
              tabWidths={tabWidths}
              selectedIndex={tabs.findIndex(tab => tab.isSelected)}
            />
          )}
          {tabs.map(tab => (
            <TabButton
              key={tab.label}
              tab={tab}
              onMeasure={width =>
                setWidthsByLabel(widths => ({ ...widths, [tab.label]: width }))
              }
            />
          ))}
        </ButtonGroup>
      </View>
    </>
  );
}

interface TabPillProps {
  tabWidths: number[];
  selectedIndex: number;
}

function TabPill({ tabWidths, selectedIndex }: TabPillProps) {
  const styles = useStyles(createStyles);
  const transitionDuration = useMovementDuration('tabPill');
  const left = tabWidths
    .slice(0, selectedIndex)
    .reduce((sum, width) => sum + width, BAR_PADDING);
  const slideStyle = {
    left,
    width: tabWidths[selectedIndex],
    transitionProperty: ['left' as const, 'width' as const],
    transitionDuration,
  };
  return <Animated.View style={[styles.pill, slideStyle]} />;
}

interface TabButtonProps {
  tab: Tab;
  onMeasure(width: number): void;
}

function TabButton({ tab, onMeasure }: TabButtonProps) {
  const styles = useStyles(createStyles);
  const { label, icon, selectedIcon, badgeCount, isSelected, onPress } = tab;
  const color = isSelected ? 'text' : 'textMetadata';
  return (
    <Pressable
      role="tab"
      aria-label={getTabAccessibilityLabel(tab)}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.width)}
      style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <CountBadge count={badgeCount} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </Text>
    </Pressable>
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
    bar: {
      width: '100%',
      maxWidth: 420,
      height: TAB_BAR_HEIGHT,
      padding: BAR_PADDING,
    },
    pill: {
      position: 'absolute',
      top: BAR_PADDING,
      bottom: BAR_PADDING,
      borderRadius: radii.capsule,
      backgroundColor: colors.selectedFill,
    },
    tab: {
      flexGrow: 1,
      minWidth: 56,
      height: '100%',
      paddingHorizontal: 6,
      borderRadius: radii.capsule,
      alignItems: 'center',
      justifyContent: 'center',
    },
    pressedTab: { opacity: 0.5 },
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
