import { useEffect, useImperativeHandle, useRef } from 'react';
import { EDITOR_PAGE_HTML } from '../editor/generated/page';
import type { EditorHostProps } from '../src/services/EditorHost';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export function IframeEditorHost({ ref, onMessage }: EditorHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      // The sandboxed page has an opaque origin, which only "*" addresses.
      postMessage: message =>
        frameRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );
  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);
  return (
    <iframe
      ref={frameRef}
      title="Document"
      srcDoc={EDITOR_PAGE_HTML}
      sandbox="allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
