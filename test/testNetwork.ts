import { AxiosError, type AxiosInstance, getAdapter, type InternalAxiosRequestConfig } from 'axios';

/** `lostResponse`: the server handles the request, and the device sees a network error. */
export type NetworkMode = 'online' | 'offline' | 'lostResponse' | { status: number; data: unknown };

const sendHttpRequest = getAdapter('http');

/** The link between one device and the server. Patterns match a request such as `POST /follows`. */
export class TestNetwork {
  readonly requests: string[] = [];
  pendingRequestCount = 0;

  private mode: NetworkMode = 'online';
  private modePattern = /./;
  private hold?: { pattern: RegExp; onResponse: (release: () => void) => void };

  constructor(http: AxiosInstance) {
    http.defaults.proxy = false;
    http.defaults.adapter = (config) => this.handleRequest(config);
  }

  /** Requests that do not match `pattern` stay online. */
  setMode(mode: NetworkMode, pattern = /./) {
    this.mode = mode;
    this.modePattern = pattern;
  }

  /** Resolves, once the server has answered the next matching request, to the function that delivers the response. */
  holdNextResponse(pattern: RegExp) {
    return new Promise<() => void>((onResponse) => {
      this.hold = { pattern, onResponse };
    });
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const request = `${config.method?.toUpperCase()} ${config.url}`;
    const hold = this.hold?.pattern.test(request) ? this.hold : undefined;
    if (hold) this.hold = undefined;

    this.requests.push(request);
    this.pendingRequestCount += 1;
    try {
      return await sendRequest(config, this.modePattern.test(request) ? this.mode : 'online');
    } finally {
      this.pendingRequestCount -= 1;
      if (hold) await new Promise<void>((release) => hold.onResponse(release));
    }
  }
}

async function sendRequest(config: InternalAxiosRequestConfig, mode: NetworkMode) {
  if (mode === 'online') return sendHttpRequest(config);
  if (mode === 'lostResponse') await sendHttpRequest({ ...config, validateStatus: null });
  if (typeof mode === 'string') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const response = { ...mode, statusText: '', headers: {}, config };
  if (config.validateStatus?.(mode.status)) return response;
  throw new AxiosError(`status ${mode.status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
}
