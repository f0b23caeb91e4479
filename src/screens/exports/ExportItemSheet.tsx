import { createItemExport, useSaveExport } from '../../api/exports';
import type { Item } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { ITEM_TYPE_APPEARANCES } from '../../components/Tile';
import { useIsItemUnsynced } from '../../session/unsyncedHooks';
import { useOpenSheet } from '../sheet/live/useOpenSheet';
import { type ExportOption, ExportOptions } from './ExportOptions';

interface ExportItemSheetProps {
  item: Item;
  onClose(): void;
}

export function ExportItemSheet({ item, onClose }: ExportItemSheetProps) {
  if (item.type === 'sheet') {
    return <SpreadsheetFormats item={item} onClose={onClose} />;
  }
  const option: ExportOption = {
    ...ITEM_TYPE_APPEARANCES[item.type],
    title: 'Markdown',
    subtitle:
      item.type === 'deck'
        ? 'Every slide, with today’s figures'
        : 'Text, tables and images in one file',
    request: createItemExport(item, 'md'),
  };
  return <FormatSheet item={item} options={[option]} onClose={onClose} />;
}

function SpreadsheetFormats({ item, onClose }: ExportItemSheetProps) {
  const openSheet = useOpenSheet(item.id);
  const tabs =
    openSheet.status === 'ready' ? openSheet.sheet.model.listTabs() : [];
  const options: ExportOption[] = [
    {
      ...ITEM_TYPE_APPEARANCES.sheet,
      title: 'Excel workbook',
      subtitle: 'All tabs, with formulas',
      request: createItemExport(item, 'xlsx'),
    },
    ...(tabs.length > 1 ? tabs : [undefined]).map((tab): ExportOption => ({
      icon: 'list-outline',
      title: tab ? `CSV of ${tab.name}` : 'CSV',
      subtitle: 'Values only',
      request: createItemExport(item, 'csv', tab),
    })),
  ];
  return <FormatSheet item={item} options={options} onClose={onClose} />;
}

function FormatSheet({
  item,
  options,
  onClose,
}: ExportItemSheetProps & { options: ExportOption[] }) {
  const saveExport = useSaveExport();
  const hasUnsyncedChanges = useIsItemUnsynced(item.id);
  return (
    <BottomSheet title="Export" subtitle={item.title} onClose={onClose}>
      <ExportOptions
        options={options}
        saveExport={saveExport}
        hasUnsyncedChanges={hasUnsyncedChanges}
        onSaved={onClose}
      />
    </BottomSheet>
  );
}
