import {weakMapMemoize} from '@reduxjs/toolkit';
import type {PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {useServices} from '../context/ServicesProvider';
import {createAppStore} from './createAppStore';
import {clearKeystoreAfterReinstall} from './session/sessionThunks';

// Android remounts the app in the same runtime when it recreates the activity. A second store
// would run beside the first one's listeners and storage writes.
const getAppStore = weakMapMemoize(createAppStore);

/** Renders its children once the stored state has been read. */
export const StoreProvider = ({children}: PropsWithChildren) => {
  const {store, persistor} = getAppStore(useServices());

  return (
    <Provider store={store}>
      <PersistGate
        persistor={persistor}
        onBeforeLift={() => store.dispatch(clearKeystoreAfterReinstall())}>
        {children}
      </PersistGate>
    </Provider>
  );
};
