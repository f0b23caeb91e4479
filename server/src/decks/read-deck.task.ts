import type { LinkSource } from '../content/deck/link-source.ts';
import { readSlides, type Slide } from '../content/deck/slides.ts';
import {
  createSourceReader,
  type SourceContent,
} from '../content/deck/source-content.ts';
import { createDocFromState } from '../content/yjs-state.ts';
import { defineWorkerTask } from '../workers/worker-task.ts';

export function readStateSlides(state: Uint8Array): Slide[] {
  return readSlides(createDocFromState(state));
}

export function readSourceContents({
  state,
  sources,
}: {
  state: Uint8Array;
  sources: LinkSource[];
}): (SourceContent | undefined)[] {
  return sources.map(createSourceReader(createDocFromState(state)));
}

export const readStateSlidesTask = defineWorkerTask(
  import.meta.url,
  readStateSlides,
);
export const readSourceContentsTask = defineWorkerTask(
  import.meta.url,
  readSourceContents,
);
