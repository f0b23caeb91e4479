import { createHash } from 'node:crypto';
import { getAttribute } from '../../content/document/markdown/parse-inlines.ts';
import { tokenizer } from '../../content/document/markdown/tokenizer.ts';
import { defineWorkerTask } from '../../workers/worker-task.ts';
import type { SourceFile } from '../convert/convert.task.ts';
import { getFragmentText } from '../convert/html/dom.ts';

const IMAGE_SOURCE =
  /<img\b[^<>]{0,2000}?\ssrc=(?:"(?!data:)([^"<]*)"|'(?!data:)([^'<]*)'|(?!data:)([^\s"'<>]+))/gi;
const ADDRESS_ATTRIBUTE = /\s(?:href|src)=(?:"[^"]*"|'[^']*')/g;

interface FileSummary {
  hash: string;
  /** quip-export and baqup repeat a thread in each of its folders, with other relative addresses. */
  isQuipThread: boolean;
  title?: string;
  imageAddresses: string[];
}

/** What planning needs to know, without a full conversion. */
export function inspectFile({ format, bytes }: SourceFile): FileSummary {
  const text =
    format === 'html' || format === 'markdown'
      ? new TextDecoder().decode(bytes)
      : '';
  const isQuipThread =
    format === 'html' && /<div id=["']document["']/.test(text);
  const hash = createHash('sha256')
    .update(isQuipThread ? text.replace(ADDRESS_ATTRIBUTE, '') : bytes)
    .digest('hex');
  if (format === 'markdown') {
    const tokens = text.includes('![')
      ? tokenizer.parse(text, {}).flatMap(token => token.children ?? [])
      : [];
    return {
      hash,
      isQuipThread,
      imageAddresses: tokens
        .filter(token => token.type === 'image')
        .map(token => getAttribute(token, 'src')),
    };
  }
  const title = /<title>([^<]{1,2000})<\/title>/i.exec(text)?.[1];
  const imageAddresses = [...text.matchAll(IMAGE_SOURCE)].map(match =>
    getFragmentText(match[1] ?? match[2] ?? match[3]),
  );
  return {
    hash,
    isQuipThread,
    title: title && getFragmentText(title),
    imageAddresses,
  };
}

export const inspectFileTask = defineWorkerTask(import.meta.url, inspectFile);
