import type { BrowserContext, Route } from '@playwright/test';

/** Changes how the server appears to one browser context. Each `path` is a prefix. */
export class Network {
  constructor(
    private readonly context: BrowserContext,
    private readonly serverUrl: string,
  ) {}

  /** Resolves to the function that ends the interception. */
  async interceptRequests(path: string, handleRoute: (route: Route) => Promise<void>) {
    const matchesUrl = (url: URL) => url.href.startsWith(this.serverUrl + path);
    await this.context.route(matchesUrl, handleRoute);
    return () => this.context.unroute(matchesUrl, handleRoute);
  }

  /** Unlike `context.setOffline`, this lets the page itself load again. */
  abortRequests(path = '/') {
    return this.interceptRequests(path, (route) => route.abort('connectionrefused'));
  }

  failRequests(path: string, status: number, code: string) {
    return this.interceptRequests(path, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Resolves to the function that lets the paused requests and all later ones through. */
  async pauseRequests(path: string) {
    let resumeRequests = () => {};
    const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
    await this.interceptRequests(path, (route) => resumed.then(() => route.fallback()));
    return resumeRequests;
  }
}
