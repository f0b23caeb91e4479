import type { ReactNode } from 'react';
import { CardSegment } from '../components/Card';
import { SectionHeader } from '../components/SectionHeader';
import { useBottomInset } from '../components/useBottomInset';
import { formatDay } from '../formatting/formatTime';
import { gutters } from '../theme/layout';
import { RecyclingList } from './RecyclingList';

interface DayListProps<Entry> {
  /** In the order of `createdAt`. */
  entries: Entry[];
  renderRow(entry: Entry): ReactNode;
  onEndReached(): void;
}

/** One card for each day, under the day's name. */
export function DayList<Entry extends { id: string; createdAt: string }>({
  entries,
  renderRow,
  onEndReached,
}: DayListProps<Entry>) {
  const paddingBottom = useBottomInset();
  const days = entries.map(entry => formatDay(entry.createdAt));
  return (
    <RecyclingList
      data={entries}
      keyExtractor={entry => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutters.list, paddingBottom }}
      onEndReached={onEndReached}
      renderItem={({ item: entry, index }) => {
        const isFirstOfDay = days[index] !== days[index - 1];
        return (
          <>
            {isFirstOfDay && <SectionHeader title={days[index]} />}
            <CardSegment
              isFirst={isFirstOfDay}
              isLast={days[index] !== days[index + 1]}
            >
              {renderRow(entry)}
            </CardSegment>
          </>
        );
      }}
    />
  );
}
