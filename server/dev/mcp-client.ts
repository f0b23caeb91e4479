import {
  Client,
  StreamableHTTPClientTransport,
} from '@modelcontextprotocol/client';

export const PROTOCOL_VERSIONS = ['2025-11-25', '2026-07-28'] as const;

/** The SDK's client, connected as the agent that owns `token`. */
export async function connectMcpClient(
  serverUrl: string,
  token: string,
  protocolVersion: (typeof PROTOCOL_VERSIONS)[number] = '2026-07-28',
): Promise<Client> {
  const client = new Client(
    { name: 'sheaf-dev', version: '1' },
    protocolVersion === '2026-07-28'
      ? { versionNegotiation: { mode: 'auto' } }
      : {},
  );
  await client.connect(
    new StreamableHTTPClientTransport(new URL('/mcp', serverUrl), {
      requestInit: { headers: { Authorization: `Bearer ${token}` } },
    }),
  );
  return client;
}

/** Returns the tool's output, or throws an error whose message is the tool's error as JSON. */
export async function callTool(
  client: Client,
  name: string,
  input: Record<string, unknown> = {},
) {
  const {
    content: [result],
    isError,
  } = await client.callTool({ name, arguments: input });
  const text = result.type === 'text' ? result.text : '';
  if (isError) {
    throw new Error(text);
  }
  return JSON.parse(text);
}
