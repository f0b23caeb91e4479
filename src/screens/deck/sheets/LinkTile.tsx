import { IconTile } from '../../../components/Tile';
import { describeLink, type LinkView } from '../slide/linkView';

export function LinkTile({ view }: { view: LinkView }) {
  return (
    <IconTile
      icon={describeLink(view).icon}
      tone={view.rangeName ? 'spreadsheet' : 'neutral'}
    />
  );
}
