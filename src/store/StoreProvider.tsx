import {type PropsWithChildren, useState} from 'react';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {useServices} from '../context/ServicesProvider';
import {createAppStore} from './createAppStore';
import {clearKeystoreAfterReinstall} from './session/sessionThunks';

/** Renders its children once the stored state has been read. */
export const StoreProvider = ({children}: PropsWithChildren) => {
  const services = useServices();
  const [{store, persistor}] = useState(() => createAppStore(services));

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
