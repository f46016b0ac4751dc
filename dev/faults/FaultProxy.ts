import {delay, noop} from 'es-toolkit';
import {once} from 'node:events';
import http, {type IncomingMessage, type ServerResponse} from 'node:http';
import net, {type AddressInfo} from 'node:net';
import {pipeline, type Duplex} from 'node:stream';
import {buffer as readStream} from 'node:stream/consumers';
import type {SeededRandom} from '../SeededRandom';

export const REQUEST_FAULTS = [
  'dropRequest',
  'dropResponse',
  'delay',
  'loginPage',
  'badGateway',
] as const;
type RequestFault = (typeof REQUEST_FAULTS)[number];

const LOOPBACK_HOST = '127.0.0.1';
const MAX_DELAY_MS = 4000;

interface Tunnel {
  downstream: Duplex;
  upstream: Duplex;
}

/** A loopback proxy that spreads requests and sockets over several servers and breaks them on demand. */
export class FaultProxy {
  private readonly server = http.createServer((request, response) =>
    this.handleRequest(request, response).catch(() => response.destroy()),
  );
  private readonly pendingFaults: {
    method: string;
    fault: RequestFault;
    onApplied(): void;
  }[] = [];
  private readonly tunnels = new Set<Tunnel>();

  constructor(
    private readonly listUpstreamPorts: () => number[],
    private readonly random: SeededRandom,
  ) {
    this.server.on('upgrade', (request, downstream) =>
      this.openTunnel(request, downstream),
    );
  }

  /** Resolves to the proxy's URL. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return `http://${LOOPBACK_HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  /** Applies `fault` to the next request with `method`. */
  injectFault(
    method: 'GET' | 'POST',
    fault: RequestFault,
    onApplied: () => void = noop,
  ): void {
    this.pendingFaults.push({method, fault, onApplied});
  }

  /** Makes up to `count` sockets pass nothing more, without closing them. Returns how many it silenced. */
  silenceSockets(count: number): number {
    const silencedCount = Math.min(count, this.tunnels.size);
    for (let index = 0; index < silencedCount; index++) {
      const tunnel = this.random.drawItem([...this.tunnels]);
      this.tunnels.delete(tunnel);
      tunnel.downstream.unpipe().resume();
      tunnel.upstream.unpipe().resume();
    }
    return silencedCount;
  }

  close(): void {
    this.server.close().closeAllConnections();
    this.tunnels.forEach(tunnel => tunnel.downstream.destroy());
  }

  private takeFault(method: string | undefined): RequestFault | undefined {
    const index = this.pendingFaults.findIndex(
      pending => pending.method === method,
    );
    const [pending] = index >= 0 ? this.pendingFaults.splice(index, 1) : [];
    pending?.onApplied();
    return pending?.fault;
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const {method, url: path, headers} = request;
    const body = await readStream(request);
    const fault = this.takeFault(method);
    if (fault === 'dropRequest') {
      return;
    }
    if (fault === 'loginPage' || fault === 'badGateway') {
      response
        .writeHead(fault === 'loginPage' ? 200 : 502, {
          'content-type': 'text/html',
        })
        .end('<h1>Sports hall Wi-Fi</h1>');
      return;
    }
    if (fault === 'delay') {
      // The request is forwarded even if its client has timed out and sent it again.
      await delay(this.random.drawInteger(100, MAX_DELAY_MS));
    }
    const upstreamRequest = http.request({
      host: LOOPBACK_HOST,
      port: this.random.drawItem(this.listUpstreamPorts()),
      method,
      path,
      headers,
    });
    const [upstreamResponse] = (await once(
      upstreamRequest.on('error', noop).end(body),
      'response',
    )) as [IncomingMessage];
    if (fault === 'dropResponse') {
      upstreamResponse.resume();
      response.destroy();
      return;
    }
    pipeline(
      upstreamResponse,
      response.writeHead(
        upstreamResponse.statusCode ?? 502,
        upstreamResponse.headers,
      ),
      noop,
    );
  }

  private openTunnel(request: IncomingMessage, downstream: Duplex): void {
    const upstream = net.connect(
      this.random.drawItem(this.listUpstreamPorts()),
      LOOPBACK_HOST,
    );
    const tunnel = {downstream, upstream};
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(
      `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
    );
    downstream.pipe(upstream).pipe(downstream);
    this.tunnels.add(tunnel);
    for (const stream of [downstream, upstream]) {
      stream.on('error', noop).on('close', () => {
        if (this.tunnels.delete(tunnel)) {
          downstream.end();
          upstream.end();
        }
      });
    }
  }
}
