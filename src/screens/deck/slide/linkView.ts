import type {
  RenderedBlock,
  RenderedSpan,
} from '#content/document/rendered-blocks';
import type { Schemas } from '../../../api/types';
import type { IconName } from '../../../components/Icon';
import { UNAVAILABLE_ITEM_TEXTS } from '../../item/unavailableTexts';

/** What a slide shows for one link. */
export interface LinkView extends Pick<
  Schemas['RenderedLink'],
  'sourceTitle' | 'rangeName' | 'savedAt'
> {
  status: Schemas['RenderedLink']['status'] | 'loading' | 'not_cached';
  blocks: RenderedBlock[];
  /** Set when the blocks were read from the source's replica. */
  sourceItemId?: string;
}

export const EMPTY_LINK_TEXTS = {
  live: {
    icon: 'text-outline',
    title: 'Empty block',
    message: 'Its text shows here once it has some.',
  },
  loading: {
    icon: 'hourglass-outline',
    title: 'Loading…',
    message: 'Getting the latest copy.',
  },
  removed: {
    icon: 'unlink-outline',
    title: 'Source removed',
    message: 'There is no copy to show.',
  },
  no_access: UNAVAILABLE_ITEM_TEXTS.noAccess,
  not_cached: UNAVAILABLE_ITEM_TEXTS.notCached,
} satisfies Record<
  LinkView['status'],
  { icon: IconName; title: string; message: string }
>;

export function getSpanText(spans: RenderedSpan[]): string {
  return spans.map(span => span.text).join('');
}

export function isHeading(block: RenderedBlock | undefined): block is Extract<
  RenderedBlock,
  { type: 'text' }
> & {
  style: `heading${1 | 2 | 3}`;
} {
  return block?.type === 'text' && block.style.startsWith('heading');
}

/** "Move budget · A2:B4", or the empty string when the source has no known title. */
export function formatSourceName({ sourceTitle, rangeName }: LinkView): string {
  return [sourceTitle, rangeName].filter(Boolean).join(' · ');
}

/** A link's row in a list. */
export function describeLink(view: LinkView): {
  icon: IconName;
  title: string;
  kind: string;
} {
  const [block] = view.blocks;
  if (block?.type === 'table') {
    const title = block.rows[0]
      .map(cell => getSpanText(cell.spans))
      .filter(Boolean)
      .join(', ');
    return {
      icon: view.rangeName ? 'grid' : 'grid-outline',
      title: title || 'Table',
      kind: view.rangeName ? 'Sheet range' : 'Table',
    };
  }
  if (block?.type === 'image') {
    return {
      icon: 'image-outline',
      title: block.alt || 'Image',
      kind: 'Image',
    };
  }
  if (block?.type !== 'text') {
    const { icon, title } = EMPTY_LINK_TEXTS[view.status];
    return { icon, title, kind: 'Linked block' };
  }
  const title = getSpanText(block.spans) || EMPTY_LINK_TEXTS.live.title;
  if (block.marker) {
    return { icon: 'list-outline', title, kind: 'List' };
  }
  return isHeading(block)
    ? { icon: 'text-outline', title, kind: 'Heading' }
    : { icon: 'reorder-four-outline', title, kind: 'Text' };
}
