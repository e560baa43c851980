import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Account, Device, Post, Vote, Weather } from './generatedApi';
import { pagedApi } from './pagedApi';

export type ApiDispatch = ThunkDispatch<
  { api: ReturnType<typeof pagedApi.reducer> },
  unknown,
  UnknownAction
>;

type DeviceUpdate = Pick<
  Device,
  'id' | 'state' | 'online' | 'updatedAt' | 'version'
>;

export function storeAccount(account: Account) {
  return pagedApi.util.upsertQueryEntries([
    { endpointName: 'getAccount', arg: undefined, value: account },
  ]);
}

export function storeVote(vote: Vote) {
  return pagedApi.util.updateQueryData(
    'getVote',
    { voteId: vote.id },
    () => vote,
  );
}

export function storeWeather(weather: Weather | null) {
  return pagedApi.util.updateQueryData('getDashboard', undefined, dashboard => {
    dashboard.weather = weather;
  });
}

/** Responses and socket events can arrive in any order, so only a higher version is applied. */
export function storeDeviceUpdate(update: DeviceUpdate) {
  return pagedApi.util.updateQueryData('getDashboard', undefined, dashboard => {
    const device = dashboard.devices.find(({ id }) => id === update.id);
    if (device && update.version > device.version) {
      Object.assign(device, update);
    }
  });
}

/** Replaces the post in the cached feed, or inserts it if it belongs among the loaded pages. */
export function storePost(post: Post) {
  return (dispatch: ApiDispatch) => {
    dispatch(
      pagedApi.util.upsertQueryEntries([
        { endpointName: 'getPost', arg: { postId: post.id }, value: post },
      ]),
    );
    dispatch(
      pagedApi.util.updateQueryData('postPages', undefined, ({ pages }) => {
        const isSameOrOlder = (other: Post) =>
          other.createdAt + other.id <= post.createdAt + post.id;
        const items = pages.find(
          page => page.items.some(isSameOrOlder) || page.nextCursor === null,
        )?.items;
        const index = items?.filter(other => !isSameOrOlder(other)).length ?? 0;
        items?.splice(index, items[index]?.id === post.id ? 1 : 0, post);
      }),
    );
  };
}

export function removePost(postId: string) {
  return (dispatch: ApiDispatch) => {
    dispatch(
      pagedApi.util.updateQueryData('postPages', undefined, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.filter(post => post.id !== postId);
        }
      }),
    );
    dispatch(pagedApi.util.invalidateTags([{ type: 'Posts', id: postId }]));
  };
}
