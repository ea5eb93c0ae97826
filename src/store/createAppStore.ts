import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import {api} from '../api';
import {createHttpClient} from '../api/httpClient';
import type {AppServices} from '../services/AppServices';
import {addForegroundListeners} from './liveUpdates/foregroundListeners';
import {addLiveUpdateListeners} from './liveUpdates/liveUpdateListeners';
import {addLockListeners} from './lock/lockListeners';
import {createPersistConfig} from './persistence';
import {addPersistenceListeners} from './persistenceListeners';
import {addAppearanceListeners} from './preferences/appearanceListeners';
import {addLanguageListeners} from './preferences/languageListeners';
import {addReminderListeners} from './reminders/reminderListeners';
import {
  type AppDispatch,
  type Dependencies,
  rootReducer,
  type RootState,
} from './rootReducer';
import {addScheduleListeners} from './scheduleListeners';
import {addSessionListeners} from './session/sessionListeners';
import {addSosListeners} from './sos/sosListeners';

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
  addForegroundListeners(listeners.startListening);
  addPersistenceListeners(listeners.startListening);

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
