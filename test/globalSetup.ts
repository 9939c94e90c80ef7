import { startDevServer } from './devServer';

export default async function startSharedServer() {
  globalThis.devServer = await startDevServer({ purpose: 'jest' });
  process.env.TEST_SERVER_URL = globalThis.devServer.url;
}
