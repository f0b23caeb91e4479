import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import type { NodeView } from '@tiptap/pm/view';
import { addHostListener, sendToHost } from './host';

const PRELOAD_MARGIN = '1000px';

/** Null for an image that the app could not load. */
const dataUrls = new Map<string, string | null>();
const fileIdsByFigure = new Map<Element, string>();

const visibilityObserver = new IntersectionObserver(
  entries => {
    for (const { target, isIntersecting } of entries) {
      const fileId = fileIdsByFigure.get(target);
      if (isIntersecting && fileId && !dataUrls.has(fileId)) {
        sendToHost({ type: 'imageRequest', fileId });
      }
    }
  },
  { root: document, rootMargin: PRELOAD_MARGIN },
);

function renderImage(figure: Element, fileId: string): void {
  const dataUrl = dataUrls.get(fileId);
  figure.setAttribute(
    'data-status',
    dataUrl === null ? 'failed' : dataUrl ? 'loaded' : 'loading',
  );
  if (dataUrl) {
    figure.querySelector('img')?.setAttribute('src', dataUrl);
  }
}

function createImageView({ attrs }: Node): NodeView {
  const figure = document.createElement('figure');
  figure.append(
    Object.assign(document.createElement('img'), {
      alt: attrs.alt || 'Image',
      draggable: false,
    }),
  );
  const [width, height] = [Number(attrs.width), Number(attrs.height)];
  if (width > 0 && height > 0) {
    // Reserved before the image loads, so that the text below it does not move.
    Object.assign(figure.style, {
      aspectRatio: `${width} / ${height}`,
      maxWidth: `${width}px`,
    });
  }
  fileIdsByFigure.set(figure, attrs.fileId);
  visibilityObserver.observe(figure);
  renderImage(figure, attrs.fileId);
  return {
    dom: figure,
    destroy() {
      fileIdsByFigure.delete(figure);
      visibilityObserver.unobserve(figure);
    },
  };
}

/** Draws images from data that the app sends, because the page holds no token and loads nothing. */
export const Images = Extension.create({
  name: 'images',
  addProseMirrorPlugins() {
    addHostListener('image', ({ fileId, dataUrl }) => {
      dataUrls.set(fileId, dataUrl);
      fileIdsByFigure.forEach(
        (figureFileId, figure) =>
          figureFileId === fileId && renderImage(figure, fileId),
      );
    });
    return [new Plugin({ props: { nodeViews: { image: createImageView } } })];
  },
});
