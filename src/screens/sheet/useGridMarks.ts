import { useEffect } from 'react';
import { createRange } from '#content/formula/address';
import { listFormulaReferences } from '#content/formula/typing';
import type { SheetModel } from '#content/sheet/sheet-model';
import { getShortName, useParticipants } from '../../api/participants';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { getPresenceColor } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import type { GridMark } from './grid/GridOverlays';
import type { SheetSelection } from './useSheetSelection';
import type { TabSnapshot } from './useTabSnapshot';

/** A sheet's presence cursor is the key of one cell, or the keys of two opposite corners. */
const CURSOR_SEPARATOR = ' ';

/** Shows the selection to teammates. */
export function useSharedSelection(
  replica: Replica,
  model: SheetModel,
  selection: SheetSelection | undefined,
): void {
  const cursor = selection
    ? [selection.anchor, { ...selection.anchor, ...selection.focus }]
        .map(corner => model.getCellKey(corner))
        .join(CURSOR_SEPARATOR)
    : null;
  useEffect(() => {
    replica.setCursor(cursor);
    return () => replica.setCursor(null);
  }, [replica, cursor]);
}

interface GridMarkOptions {
  replica: Replica;
  model: SheetModel;
  tab: TabSnapshot;
  /** The text in the formula bar. */
  draftText?: string;
  commentedCellKeys: string[];
}

/** Teammates' selections, comment markers, and the cells that the formula in the bar refers to. */
export function useGridMarks({
  replica,
  model,
  tab,
  draftText = '',
  commentedCellKeys,
}: GridMarkOptions): GridMark[] {
  const theme = useTheme();
  const { getParticipant } = useParticipants();
  const entries = useObservableValue(replica.presence.entries);
  const { colors } = theme;

  function findRange(cellKeys: string[]) {
    const [first, second] = cellKeys.map(key => model.findCell(key));
    return first?.tabId === tab.id
      ? createRange(first, second ?? first)
      : undefined;
  }

  const commentMarks = [...new Set(commentedCellKeys)].flatMap(
    (key): GridMark | [] => {
      const range = findRange([key]);
      return range ? { key, kind: 'comment', range } : [];
    },
  );
  const presenceMarks = entries.flatMap(
    ({ connectionId, actorId, cursor }): GridMark | [] => {
      const range = findRange(cursor?.split(CURSOR_SEPARATOR) ?? []);
      const participant = getParticipant(actorId);
      const color = participant.isAgent
        ? colors.agent
        : getPresenceColor(theme, actorId);
      return range
        ? {
            key: connectionId,
            kind: 'presence',
            range,
            color,
            name: getShortName(participant),
          }
        : [];
    },
  );
  const referenceColors = [
    colors.document,
    colors.deck,
    ...theme.presenceColors,
  ];
  const referenceMarks = listFormulaReferences(draftText)
    .filter(
      ({ tabName }) =>
        tabName === null || model.findTabByName(tabName)?.id === tab.id,
    )
    .map(({ range }, index): GridMark => ({
      key: `reference-${index}`,
      kind: 'dashedOutline',
      range,
      color: referenceColors[index % referenceColors.length],
    }));
  return [...commentMarks, ...presenceMarks, ...referenceMarks];
}
