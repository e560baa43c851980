import { screen } from '@testing-library/react-native';
import { api } from '../../src/api';
import { serializeApiCache } from '../../src/store/cachePersistence';
import { createStore, type AppStore } from '../../src/store/createStore';
import {
  buildAccount,
  buildDashboard,
  buildErrorBody,
  buildLights,
  buildPage,
  buildPost,
  renderApp,
  renderDashboard,
  setUpFakes,
  waitForStoredText,
} from '../support';

const fakes = setUpFakes();

function createTestStore(): AppStore {
  return createStore(fakes.apiServer.getUrl(), fakes.nativeServices.storage);
}

/** Caches the account and the dashboard, then 6 MB of newer entries. */
function createStoreWithLargeCache(): AppStore {
  const store = createTestStore();
  store.dispatch(
    api.util.upsertQueryEntries([
      {
        endpointName: 'getAccount',
        arg: undefined,
        value: buildAccount('head'),
      },
      {
        endpointName: 'getDashboard',
        arg: undefined,
        value: buildDashboard({ devices: buildLights(60) }),
      },
    ]),
  );
  const postEntries = Array.from({ length: 1000 }, (_value, index) => ({
    endpointName: 'getPost' as const,
    arg: { postId: `post-${index}` },
    value: buildPost({ text: '가'.repeat(2000) }),
  }));
  store.dispatch(api.util.upsertQueryEntries(postEntries));
  return store;
}

function getPersistedQueries(store: AppStore) {
  return JSON.parse(serializeApiCache(store.getState().api)).queries;
}

describe('serializeApiCache', () => {
  it("stays below Android's limit of 2 MB for one value", () => {
    const store = createStoreWithLargeCache();

    const serializedCache = serializeApiCache(store.getState().api);

    expect(Buffer.byteLength(serializedCache)).toBeLessThan(2_000_000);
  });

  it('keeps the account and the dashboard when newer entries exceed the limit', () => {
    const store = createStoreWithLargeCache();

    expect(Object.keys(getPersistedQueries(store))).toEqual(
      expect.arrayContaining([
        'getAccount(undefined)',
        'getDashboard(undefined)',
      ]),
    );
  });

  it('keeps an entry that is refetching, as fulfilled', async () => {
    const store = createTestStore();
    await store.dispatch(api.endpoints.getDashboard.initiate());
    fakes.apiServer.deferResponse('GET /dashboard');

    store.dispatch(api.util.invalidateTags(['Dashboard']));

    expect(api.endpoints.getDashboard.select()(store.getState()).status).toBe(
      'pending',
    );
    expect(getPersistedQueries(store)['getDashboard(undefined)']).toMatchObject(
      { status: 'fulfilled', data: { devices: [{ id: 'light' }] } },
    );
  });

  it('keeps only the first page of a paged list', async () => {
    fakes.apiServer.setResponse('GET /posts', buildPage([], 'cursor'));
    const store = createTestStore();
    await store.dispatch(api.endpoints.postPages.initiate());

    await store.dispatch(
      api.endpoints.postPages.initiate(undefined, { direction: 'forward' }),
    );

    expect(getPersistedQueries(store)['postPages(undefined)'].data).toEqual({
      pages: [{ items: [], nextCursor: 'cursor' }],
      pageParams: [null],
    });
  });

  it('omits an entry whose refetch the server rejected', async () => {
    fakes.apiServer.setResponse('GET /posts/:postId', buildPost());
    const store = createTestStore();
    const fetchPost = api.endpoints.getPost.initiate(
      { postId: 'post' },
      { forceRefetch: true },
    );
    await store.dispatch(fetchPost);
    fakes.apiServer.setError(
      'GET /posts/:postId',
      404,
      buildErrorBody('not_found'),
    );

    await store.dispatch(fetchPost);

    expect(getPersistedQueries(store)).toEqual({});
  });
});

describe('cold start', () => {
  beforeEach(async () => {
    await renderDashboard(fakes);
    await waitForStoredText(fakes, 'Living room light');
    screen.unmount();
  });

  it('shows the cached Home without a network', async () => {
    fakes.nativeServices.setNetworkConnected(false);
    fakes.apiServer.isReachable = false;

    renderApp(fakes);

    expect(await screen.findByText(/You’re offline/)).toBeVisible();
    expect(screen.getByText('Living room light off')).toBeVisible();
  });

  it('shows the cached Home before the server responds', async () => {
    fakes.apiServer.deferResponse('GET /me');
    fakes.apiServer.deferResponse('GET /dashboard');

    renderApp(fakes);

    expect(await screen.findByText('Living room light off')).toBeVisible();
  });

  it('refetches the cached Home', async () => {
    fakes.apiServer.setResponse(
      'GET /dashboard',
      buildDashboard({ weather: null }),
    );

    renderApp(fakes);

    expect(await screen.findByText('Weather unavailable')).toBeVisible();
  });
});
