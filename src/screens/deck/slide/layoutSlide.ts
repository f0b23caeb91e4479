import type { RenderedBlock } from '#content/document/rendered-blocks';
import type { RenderedImage } from '../../blocks/BlockImage';
import { type BodyBlock, fitBlocks, type FittedBlock } from './fitBlocks';
import {
  EMPTY_LINK_TEXTS,
  getSpanText,
  isHeading,
  type LinkView,
} from './linkView';
import { estimateLineCount } from './measureText';

/** A slide is laid out at this size, and every length is then multiplied by one scale. */
export const CANVAS = {
  width: 360,
  height: 202.5,
  sidePadding: 20,
  topPadding: 16,
  footerHeight: 30,
  titleGap: 8,
  titleLineHeight: 1.2,
  columnGap: 14,
  imageWidth: 128,
  badgeWidth: 124,
  coverTitleWidth: 200,
  coverTitleHeight: 126,
};

/** Largest first. The last is 18 points on a phone that presents, and the smallest that is legible in the list. */
const BODY_FONT_SIZES = [16, 14.5, 13, 12, 11, 10, 9.5];
const COVER_FONT_SIZES = [30, 26, 22, 18];
const TITLE_SIZE_RATIO = 1.35;
const MIN_TITLE_FONT_SIZE = 15;
const MAX_TITLE_LINE_COUNT = 2;
const MAX_IMAGE_COUNT = 3;

export interface SlideImage {
  image: RenderedImage;
  sourceItemId?: string;
}

export interface ContentLayout {
  kind: 'content';
  title?: { text: string; fontSize: number; maxLineCount: number };
  fontSize: number;
  blocks: FittedBlock[];
  images: SlideImage[];
  /** Something was left out, even at the smallest font size. */
  hasMore: boolean;
}

export type SlideLayout =
  | ContentLayout
  | { kind: 'cover'; text: string; fontSize: number }
  | { kind: 'empty'; status: LinkView['status'] | undefined };

export function hasRemovedSource(views: LinkView[]): boolean {
  return views.some(view => view.status === 'removed');
}

/** A lone heading is a cover. Otherwise a leading heading is the title, over text and tables, with images beside them. */
export function layoutSlide(views: LinkView[]): SlideLayout {
  if (views.every(view => view.blocks.length === 0)) {
    return { kind: 'empty', status: views[0]?.status };
  }
  const blocks = views.flatMap(listBlocks);
  const [firstBlock] = blocks;
  const titleText = isHeading(firstBlock)
    ? getSpanText(firstBlock.spans)
    : undefined;
  if (titleText !== undefined && blocks.length === 1) {
    const fontSize = COVER_FONT_SIZES.find(
      size =>
        estimateLineCount(titleText, size, CANVAS.coverTitleWidth) *
          size *
          CANVAS.titleLineHeight <=
        CANVAS.coverTitleHeight,
    );
    if (fontSize) {
      return { kind: 'cover', text: titleText, fontSize };
    }
  }
  const content = {
    titleText,
    bodyBlocks: blocks
      .slice(titleText === undefined ? 0 : 1)
      .filter(block => block.type === 'text' || block.type === 'table'),
    images: views.flatMap(({ blocks: linkBlocks, sourceItemId }) =>
      linkBlocks
        .filter(block => block.type === 'image')
        .map(image => ({ image, sourceItemId })),
    ),
    hasBadge: hasRemovedSource(views),
  };
  let layout = layoutContent(content, BODY_FONT_SIZES[0]);
  for (const fontSize of BODY_FONT_SIZES.slice(1)) {
    layout = layout.hasMore ? layoutContent(content, fontSize) : layout;
  }
  return layout;
}

/** A link without content takes one line that says why. */
function listBlocks({ blocks, status }: LinkView): RenderedBlock[] {
  const spans = [{ text: EMPTY_LINK_TEXTS[status].title, italic: true }];
  return blocks.length > 0
    ? blocks
    : [
        {
          type: 'text',
          id: status,
          style: 'paragraph',
          listDepth: 0,
          isQuoted: true,
          spans,
        },
      ];
}

interface SlideContent {
  titleText: string | undefined;
  bodyBlocks: BodyBlock[];
  images: SlideImage[];
  hasBadge: boolean;
}

function layoutContent(
  { titleText, bodyBlocks, images, hasBadge }: SlideContent,
  fontSize: number,
): ContentLayout {
  const width = CANVAS.width - 2 * CANVAS.sidePadding;
  const titleFontSize = Math.max(
    MIN_TITLE_FONT_SIZE,
    fontSize * TITLE_SIZE_RATIO,
  );
  const titleLineCount =
    titleText === undefined
      ? Number(hasBadge)
      : estimateLineCount(
          titleText,
          titleFontSize,
          width - (hasBadge ? CANVAS.badgeWidth : 0),
        );
  const maxLineCount = Math.min(titleLineCount, MAX_TITLE_LINE_COUNT);
  const titleHeight =
    maxLineCount > 0
      ? maxLineCount * titleFontSize * CANVAS.titleLineHeight + CANVAS.titleGap
      : 0;
  const { blocks, hasMore } = fitBlocks(bodyBlocks, {
    width:
      images.length > 0 ? width - CANVAS.imageWidth - CANVAS.columnGap : width,
    height:
      CANVAS.height - CANVAS.topPadding - CANVAS.footerHeight - titleHeight,
    fontSize,
  });
  return {
    kind: 'content',
    title:
      maxLineCount > 0
        ? { text: titleText ?? '', fontSize: titleFontSize, maxLineCount }
        : undefined,
    fontSize,
    blocks,
    images: images.slice(0, MAX_IMAGE_COUNT),
    hasMore:
      hasMore ||
      titleLineCount > maxLineCount ||
      images.length > MAX_IMAGE_COUNT,
  };
}
