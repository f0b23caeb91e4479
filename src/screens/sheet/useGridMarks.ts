import { useEffect } from 'react';
import { createRange } from '#content/formula/address';
import {
  createRangeCursor,
  findCursorRange,
} from '#content/sheet/range-cursor';
import type { SheetModel } from '#content/sheet/sheet-model';
import { getShortName, useParticipants } from '../../api/participants';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { getPresenceColor } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { listColoredReferences } from './formula/referenceColors';
import type { CellEditor } from './formula/useCellEditor';
import type { GridMark } from './grid/GridOverlays';
import type { SheetSelection } from './useSheetSelection';
import type { TabSnapshot } from './useTabSnapshot';

/** Shows the selection to teammates. */
export function useSharedSelection(
  replica: Replica,
  model: SheetModel,
  selection: SheetSelection | undefined,
): void {
  const cursor = selection
    ? createRangeCursor(model, selection.anchor.tabId, selection.range)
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
  editor: CellEditor;
  commentedCellKeys: string[];
}

/** Teammates' selections, comment markers, the text being typed, and the cells that it refers to. */
export function useGridMarks({
  replica,
  model,
  tab,
  editor: { edit, address, isModified },
  commentedCellKeys,
}: GridMarkOptions): GridMark[] {
  const theme = useTheme();
  const { getParticipant } = useParticipants();
  const entries = useObservableValue(replica.presence.entries);
  const { colors } = theme;
  const draftText = edit?.draft.text ?? '';

  function findRange(cursor: string | null) {
    const target = cursor ? findCursorRange(model, cursor) : null;
    return target?.tabId === tab.id ? target.range : undefined;
  }

  const commentMarks = [...new Set(commentedCellKeys)].flatMap(
    (key): GridMark | [] => {
      const range = findRange(key);
      return range ? { key, kind: 'comment', range } : [];
    },
  );
  const presenceMarks = entries.flatMap(
    ({ connectionId, actorId, cursor }): GridMark | [] => {
      const range = findRange(cursor);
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
  const referenceMarks = listColoredReferences(theme, draftText)
    .filter(
      ({ tabName }) =>
        tabName === null || model.findTabByName(tabName)?.id === tab.id,
    )
    .map(({ range, color }, index): GridMark => ({
      key: `reference-${index}`,
      kind: 'dashedOutline',
      range,
      color,
    }));
  const draftMarks: GridMark[] =
    address && isModified
      ? [
          {
            key: 'draft',
            kind: 'draft',
            range: createRange(address),
            text: draftText,
          },
        ]
      : [];
  return [...draftMarks, ...commentMarks, ...presenceMarks, ...referenceMarks];
}
