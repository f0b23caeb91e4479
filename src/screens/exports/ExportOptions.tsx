import { ActivityIndicator } from 'react-native';
import { describeError, hasErrorReason } from '../../api/errors';
import type { ExportRequest, useSaveExport } from '../../api/exports';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { IconTile } from '../../components/Tile';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export interface ExportOption {
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  request: ExportRequest;
}

interface ExportOptionsProps {
  options: ExportOption[];
  saveExport: ReturnType<typeof useSaveExport>;
  hasUnsyncedChanges: boolean;
  onSaved(): void;
}

export function ExportOptions({
  options,
  saveExport,
  hasUnsyncedChanges,
  onSaved,
}: ExportOptionsProps) {
  const { colors } = useTheme();
  const { mutate, isPending, variables, error } = saveExport;
  return (
    <>
      <Card>
        {options.map(({ title, subtitle, icon, tone, request }) => {
          const isActive = isPending && variables.path === request.path;
          return (
            <ListRow
              key={request.path}
              title={title}
              subtitle={isActive ? 'Preparing your file…' : subtitle}
              leading={<IconTile icon={icon} tone={tone} />}
              trailing={
                isActive && (
                  <ActivityIndicator
                    aria-label="Preparing"
                    color={colors.textMetadata}
                  />
                )
              }
              hasChevron={!isActive}
              minHeight={72}
              onPress={() =>
                !isPending && mutate(request, { onSuccess: onSaved })
              }
            />
          );
        })}
      </Card>
      {error && <Notice tone="error" message={describeExportError(error)} />}
      {hasUnsyncedChanges && !error && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message="Changes that haven’t synced yet won’t be in the file."
        />
      )}
    </>
  );
}

function describeExportError(error: Error): string {
  return hasErrorReason(error, 'csv_too_large')
    ? 'This tab’s cells are too far apart for CSV. Export it as an Excel workbook.'
    : describeError(error);
}
