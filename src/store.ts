import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { SocketClient } from './api/SocketClient';
import { DeviceStorage } from './offline/DeviceStorage';
import type { KeyValueStorage } from './offline/RecordStorage';
import { responseCacheMiddleware } from './offline/responseCache';
import { responseCacheSlice } from './offline/responseCacheSlice';
import { listenForSessionEvents } from './offline/tasks/sessionTasks';
import { writeQueueSlice } from './offline/writeQueueSlice';
import type { DeviceModules } from './platform/types';
import { connectivitySlice } from './redux/connectivitySlice';
import { preferencesSlice } from './redux/preferencesSlice';
import { sessionSlice } from './redux/sessionSlice';
import { storageStatusSlice } from './redux/storageStatusSlice';
import { api } from './services/base';

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  preferencesSlice,
  responseCacheSlice,
  sessionSlice,
  storageStatusSlice,
  writeQueueSlice,
);

export interface StoreDependencies {
  device: DeviceModules;
  deviceStorage: DeviceStorage;
  httpClient: AxiosInstance;
  socketClient: SocketClient;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface StoreOptions {
  device: DeviceModules;
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
}

export function createAppStore({ device, httpClient, storage }: StoreOptions): AppStore {
  const socketUrl = httpClient.getUri({ url: '/ws' }).replace(/^http/, 'ws');
  const dependencies: StoreDependencies = {
    device,
    deviceStorage: new DeviceStorage(storage),
    httpClient,
    socketClient: new SocketClient(socketUrl, device.createSocket),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    onError: (error) => device.crashReporter.reportCrash(error as Error),
  });
  listenForSessionEvents(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would walk the 2 MB response cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware, responseCacheMiddleware),
  });
}
