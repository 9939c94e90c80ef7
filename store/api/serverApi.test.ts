import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';

import errorTexts from '@/locales/en/errors.json';
import { importMovies } from '@/test/serverClient';
import {
  createDevice,
  createMemberDevice,
  dispatchAndWait,
  fetchServerFollowedIds,
  followEntries,
  listFeedItemIds,
  listSortedIds,
  reconnectDevice,
  restartDevice,
} from '@/test/testDevice';

import { selectUnsentChangeCount } from '../selectors/follows';
import { selectIsOffline } from '../slices/deviceSlice';
import { selectIsSignedIn } from '../slices/sessionSlice';
import { refreshAllData } from '../sync/polling';

const PORTAL_HTML = '<!doctype html><title>Sign in to Wi-Fi</title>';

let movies;

beforeAll(async () => {
  movies = await importMovies(2);
});

describe.each([
  ['no network', 'offline'],
  ['HTML with 200', { status: 200, data: PORTAL_HTML }],
  ['HTML with 401', { status: 401, data: PORTAL_HTML }],
  ['HTML with 404', { status: 404, data: PORTAL_HTML }],
  ["a portal's JSON with 200", { status: 200, data: '{"captive":true}' }],
  ['an empty 204', { status: 204, data: '' }],
  ['a 500', { status: 500, data: '{"code":"internal_error","message":"internal error"}' }],
  ['a 503', { status: 503, data: '{"code":"service_unavailable","message":"no database"}' }],
] as const)('when requests get %s', (_, networkMode) => {
  let device;

  beforeEach(async () => {
    const member = await createMemberDevice();
    await followEntries(member, [movies[0]]);
    device = await restartDevice(member, { networkMode });
  });

  it('the app stays signed in, with saved data and the offline state', async () => {
    await dispatchAndWait(device, refreshAllData());

    expect(selectIsSignedIn(device.store.getState())).toBe(true);
    expect(listFeedItemIds(device)).toEqual([movies[0].id]);
    expect(selectIsOffline(device.store.getState())).toBe(true);
  });

  it('a follow stays queued until the server answers', async () => {
    await followEntries(device, [movies[1]]);

    await reconnectDevice(device);

    expect(await fetchServerFollowedIds(device)).toEqual(listSortedIds(movies));
    expect(selectIsOffline(device.store.getState())).toBe(false);
  });
});

describe('the request timeout', () => {
  it('is 10 s', async () => {
    const { services } = await createDevice();

    expect(services.server.http.defaults.timeout).toBe(10_000);
  });

  it('keeps the session and the queue when a server accepts and never answers', async () => {
    const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
    await once(silentServer, 'listening');
    const device = await createMemberDevice();
    const baseURL = `http://127.0.0.1:${silentServer.address().port}`;
    Object.assign(device.services.server.http.defaults, { baseURL, timeout: 50 });

    await followEntries(device, [movies[0]]).finally(() => silentServer.close());

    const state = device.store.getState();
    expect(selectIsOffline(state)).toBe(true);
    expect(selectIsSignedIn(state)).toBe(true);
    expect(selectUnsentChangeCount(state)).toBe(1);
  });
});

it('has a text for every ErrorCode', () => {
  const generatedTypes = readFileSync(require.resolve('@/lib/api.gen'), 'utf8');

  const codes = generatedTypes.match(/^\s+ErrorCode:([^;]+);/m)[1].match(/\w+/g);

  expect(codes).toContain('follow_limit_reached');
  expect(codes.filter((code) => !errorTexts[code])).toEqual([]);
});
