import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { EditorHostProps } from '../src/services/EditorHost';
import { loadEditorPage } from './editorPage';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export function IframeEditorHost({ ref, onMessage }: EditorHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();
  useEffect(() => {
    // On a failure the handshake times out, which shows the error.
    loadEditorPage().then(setHtml, console.error);
  }, []);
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
    html && (
      <iframe
        ref={frameRef}
        title="Document"
        srcDoc={html}
        sandbox="allow-scripts"
        style={FRAME_STYLE}
      />
    )
  );
}
