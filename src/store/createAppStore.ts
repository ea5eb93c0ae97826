import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import {api} from '../api';
import type {Dependencies} from '../api/baseQuery';
import {createHttpClient} from '../api/httpClient';
import type {AppServices} from '../services/AppServices';
import {addAppearanceListeners} from './appearanceListeners';
import {addLanguageListeners} from './languageListeners';
import {addLiveUpdateListeners} from './liveUpdateListeners';
import {addLockListeners} from './lockListeners';
import {createPersistConfig} from './persistence';
import {addReminderListeners} from './reminderListeners';
import {type AppDispatch, rootReducer, type RootState} from './rootReducer';
import {addScheduleListeners} from './scheduleListeners';
import {addSessionListeners} from './sessionListeners';
import {addSosListeners} from './sosListeners';

export const createAppStore = (services: AppServices) => {
  const dependencies: Dependencies = {
    services,
    httpClient: createHttpClient(services),
    flushStorage: () => persistor.flush(),
  };

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    Dependencies
  >({extra: dependencies});
  addSessionListeners(listeners.startListening);
  addScheduleListeners(listeners.startListening);
  addSosListeners(listeners.startListening);
  addLockListeners(listeners.startListening);
  addLiveUpdateListeners(listeners.startListening);
  addLanguageListeners(listeners.startListening);
  addReminderListeners(listeners.startListening);
  addAppearanceListeners(listeners.startListening);

  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services.storage), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Immer freezes the state, and walking the query cache on every action is slow.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoreState: true,
        },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);
  return {store, persistor};
};
