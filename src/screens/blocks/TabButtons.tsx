import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CARD_GAP, gutters } from '../../theme/layout';

interface TabButtonsProps {
  tabs: { id: string; name: string }[];
  selectedTabId: string;
  onSelect(tabId: string): void;
}

/** Switches between the tabs of a sheet that has several. */
export function TabButtons({ tabs, selectedTabId, onSelect }: TabButtonsProps) {
  return (
    tabs.length > 1 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            accessibilityLabel={
              id === selectedTabId ? `${name}, selected` : name
            }
            isSmall
            variant={id === selectedTabId ? 'primary' : 'tonal'}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: gutters.list, paddingBottom: CARD_GAP },
});
