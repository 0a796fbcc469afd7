interface LoggedRequest {
  target: string;
  connection: string | null;
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  status: number | null;
  isAllowed: boolean;
}

interface RequestLog {
  requests: LoggedRequest[];
  violations: LoggedRequest[];
  activeCount: number;
}

export async function requestJson<Result = void>(
  method: string,
  url: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Connection: 'close',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** A client of the fake Plex's control API (`server/dev/control`). */
export class PlexControl {
  constructor(private readonly plexUrl: string) {}

  send<Result = void>(method: string, path: string, body?: object): Promise<Result> {
    return requestJson(method, `${this.plexUrl}/control${path}`, body);
  }

  getRequestLog(): Promise<RequestLog> {
    return this.send('GET', '/requests');
  }

  addFault(fault: { kind: string; path?: string } & Record<string, unknown>): Promise<void> {
    return this.send('POST', '/faults', fault);
  }

  clearFaults(): Promise<void> {
    return this.send('DELETE', '/faults');
  }

  updateServer(changes: object, serverName = 'Home NAS'): Promise<void> {
    return this.send('PATCH', `/servers/${serverName}`, changes);
  }

  addSyntheticLibrary(
    library: { title: string; itemCount: number } & Record<string, unknown>,
  ): Promise<void> {
    return this.send('POST', '/servers/Home NAS/libraries', library);
  }

  setBackendState(state: 'up' | 'stopped' | 'bad_gateway'): Promise<void> {
    return this.send('PATCH', '/backend', { state });
  }
}
