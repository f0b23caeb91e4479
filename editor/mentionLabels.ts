import { Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import type { NodeView } from '@tiptap/pm/view';
import { addHostListener, sendToHost } from './host';

interface MentionLabel {
  text: string;
  appearance: 'member' | 'agent' | 'item' | 'unavailable';
}

const PENDING_LABEL: MentionLabel = { text: '…', appearance: 'unavailable' };
const FORMER_MEMBER_LABEL: MentionLabel = {
  text: '@Former member',
  appearance: 'unavailable',
};

const itemLabels = new Map<string, MentionLabel>();
const nodesByElement = new Map<HTMLElement, Node>();
let participantLabels = new Map<string, MentionLabel>();

function findLabel(kind: string, targetId: string): MentionLabel {
  if (kind === 'item') {
    return itemLabels.get(targetId) ?? PENDING_LABEL;
  }
  return (
    participantLabels.get(targetId) ??
    (participantLabels.size > 0 ? FORMER_MEMBER_LABEL : PENDING_LABEL)
  );
}

export function getMentionLabel(participantId: string): string {
  return findLabel('member', participantId).text;
}

function renderMention({ attrs }: Node, element: HTMLElement): void {
  const { text, appearance } = findLabel(attrs.kind, attrs.targetId);
  element.textContent = text;
  element.dataset.appearance = appearance;
  element.setAttribute('role', appearance === 'item' ? 'link' : 'none');
}

function createMentionView(node: Node): NodeView {
  const { kind, targetId } = node.attrs;
  const element = Object.assign(document.createElement('span'), {
    className: 'mention',
  });
  element.dataset.targetId = targetId;
  nodesByElement.set(element, node);
  renderMention(node, element);
  if (kind === 'item' && !itemLabels.has(targetId)) {
    sendToHost({ type: 'itemLabelRequest', itemId: targetId });
  }
  return { dom: element, destroy: () => nodesByElement.delete(element) };
}

/** A mention stores an id; the app sends each name that its user may see. */
export const MentionLabels = Extension.create({
  name: 'mentionLabels',
  addProseMirrorPlugins() {
    addHostListener('participants', ({ participants }) => {
      participantLabels = new Map(
        participants.map(({ id, shortName, isAgent }) => [
          id,
          { text: `@${shortName}`, appearance: isAgent ? 'agent' : 'member' },
        ]),
      );
      nodesByElement.forEach(renderMention);
    });
    addHostListener('itemLabel', ({ itemId, label, canOpen }) => {
      itemLabels.set(itemId, {
        text: label,
        appearance: canOpen ? 'item' : 'unavailable',
      });
      nodesByElement.forEach(
        (node, element) =>
          node.attrs.targetId === itemId && renderMention(node, element),
      );
    });
    return [
      new Plugin({
        props: {
          nodeViews: { mention: createMentionView },
          clipboardTextSerializer: ({ content }) =>
            content.textBetween(0, content.size, '\n\n', ({ type, attrs }) =>
              type.name === 'mention'
                ? findLabel(attrs.kind, attrs.targetId).text
                : '\n',
            ),
        },
      }),
    ];
  },
});
