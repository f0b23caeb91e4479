import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface MailServer {
  url: string;
  /** The latest sign-in code for each recipient. */
  codes: Map<string, string>;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that delivers nothing and reads the sign-in code from each subject. */
export async function startMailServer(
  port = 0,
  onCode?: (email: string, code: string) => void,
): Promise<MailServer> {
  const codes = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      text(stream).then(message => {
        const code = /^Subject:.*?(\d{6})/m.exec(message)?.[1] ?? '';
        for (const { address } of session.envelope.rcptTo) {
          codes.set(address, code);
          onCode?.(address, code);
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    codes,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
