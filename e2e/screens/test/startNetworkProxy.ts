import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

/**
 * `hanging` accepts requests and never answers. `losingResponses` delivers each request to the
 * server and drops its response. An object answers every request with that error of the API.
 */
export type NetworkCondition =
  | 'online'
  | 'offline'
  | 'hanging'
  | 'losingResponses'
  | 'blockingWebSockets'
  | 'wifiLoginPage'
  | { status: number; code: string };

export interface NetworkProxy {
  url: string;
  /** The requests that reached the server, such as `GET /me`. */
  requests: string[];
  /** Also closes the open connections, as a real change of network does. */
  setCondition(condition: NetworkCondition): void;
  stop(): Promise<void>;
}

const REQUEST_LINE = /^([A-Z]+ \S+) HTTP\/1\.1/;

function formatResponse(status: number, contentType: string, body: string) {
  return [
    `HTTP/1.1 ${status} Fake`,
    `Content-Type: ${contentType}`,
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
    '',
    body,
  ].join('\r\n');
}

function buildFakeResponse(condition: NetworkCondition) {
  if (typeof condition === 'object') {
    const error = { code: condition.code, message: 'Injected by the network proxy' };
    return formatResponse(condition.status, 'application/json', JSON.stringify({ error }));
  }

  return formatResponse(200, 'text/html', '<html><body>Log in to use this Wi-Fi</body></html>');
}

/** Starts a loopback TCP proxy that is one phone's network, for both HTTP and WebSocket traffic. */
export async function startNetworkProxy(serverUrl: string): Promise<NetworkProxy> {
  const { hostname, port } = new URL(serverUrl);
  const clients = new Set<Socket>();
  const requests: string[] = [];
  let condition: NetworkCondition = 'online';

  function forwardConnection(client: Socket) {
    const upstream = net.connect({ host: hostname, port: Number(port), noDelay: true });
    upstream.on('error', () => client.destroy());
    client.on('close', () => upstream.destroy());
    client.on('data', (chunk) => requests.push(...(REQUEST_LINE.exec(`${chunk}`)?.slice(1) ?? [])));
    client.pipe(upstream);

    if (condition === 'losingResponses') {
      upstream.once('data', () => client.destroy());
    } else {
      upstream.pipe(client);
    }
  }

  const proxy = net.createServer({ noDelay: true }, (client) => {
    clients.add(client);
    client.on('close', () => clients.delete(client));
    client.on('error', () => client.destroy());

    if (condition === 'online' || condition === 'losingResponses') {
      forwardConnection(client);
    } else if (condition === 'blockingWebSockets') {
      client.on('data', (chunk) => chunk.includes('/socket.io/') && client.destroy());
      forwardConnection(client);
    } else if (condition === 'offline') {
      client.destroy();
    } else if (condition !== 'hanging') {
      client.once('data', () => client.end(buildFakeResponse(condition)));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setCondition(nextCondition: NetworkCondition) {
    condition = nextCondition;
    clients.forEach((client) => client.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requests,
    setCondition,
    async stop() {
      setCondition('offline');
      await once(proxy.close(), 'close');
    },
  };
}
