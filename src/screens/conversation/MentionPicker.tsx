import { ScrollView, StyleSheet, View } from 'react-native';
import { filterMentionCandidates } from '#content/mentions';
import { useParticipants } from '../../api/participants';
import type { Item, Participant } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { MenuPressable } from '../../components/MenuPressable';
import { Text } from '../../components/Text';
import { ItemTile } from '../../components/Tile';
import { useCurrentUser } from '../../store/hooks';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

const ROW_HEIGHT = 52;
const VISIBLE_ROW_COUNT = 3.5;

export type MentionCandidate =
  Participant | Pick<Item, 'id' | 'type' | 'title'>;

/** The other members and the agents whose name matches `query`; none without a query. */
export function useMentionCandidates(query: string | undefined): Participant[] {
  const user = useCurrentUser();
  const { participants } = useParticipants();
  const others = participants.filter(
    ({ id, isActive }) => isActive && id !== user.id,
  );
  return query === undefined ? [] : filterMentionCandidates(others, query);
}

interface MentionPickerProps<Candidate> {
  candidates: Candidate[];
  /** The row that the Enter key selects. */
  activeIndex?: number;
  onSelect(candidate: Candidate): void;
}

export function MentionPicker<Candidate extends MentionCandidate>({
  candidates,
  activeIndex = 0,
  onSelect,
}: MentionPickerProps<Candidate>) {
  const styles = useStyles(createStyles);
  if (candidates.length === 0) {
    return null;
  }
  return (
    <View style={styles.picker}>
      <ScrollView
        role="menu"
        aria-label="Mention someone"
        keyboardShouldPersistTaps="always"
        style={styles.list}
      >
        {candidates.map((candidate, index) => (
          <MenuPressable
            key={candidate.id}
            role="menuitem"
            aria-label={getCandidateName(candidate)}
            onPress={() => onSelect(candidate)}
            style={[styles.row, index === activeIndex && styles.activeRow]}
          >
            <CandidateContent candidate={candidate} />
          </MenuPressable>
        ))}
      </ScrollView>
    </View>
  );
}

function getCandidateName(candidate: MentionCandidate): string {
  return 'title' in candidate ? candidate.title : candidate.displayName;
}

function CandidateContent({ candidate }: { candidate: MentionCandidate }) {
  const styles = useStyles(createStyles);
  const isItem = 'title' in candidate;
  return (
    <>
      {isItem ? (
        <ItemTile type={candidate.type} size={36} />
      ) : (
        <Avatar subject={candidate} size={36} />
      )}
      <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
        {getCandidateName(candidate)}
      </Text>
      {!isItem && candidate.isAgent && <Badge label="Agent" tone="agent" />}
    </>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    picker: {
      padding: 6,
      borderRadius: radii.menu,
      borderCurve: 'continuous',
      backgroundColor: colors.surfaceElevated,
      ...shadows.menu,
    },
    list: { maxHeight: ROW_HEIGHT * VISIBLE_ROW_COUNT },
    row: {
      minHeight: ROW_HEIGHT,
      paddingHorizontal: 12,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      borderRadius: radii.card,
    },
    activeRow: { backgroundColor: colors.controlFill },
    name: { flex: 1 },
  });
}
