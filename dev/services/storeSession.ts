import type {SignIn} from '../../src/api';
import type {AppServices} from '../../src/services/AppServices';
import {createAppStore} from '../../src/store/createAppStore';
import {
  clearKeystoreAfterReinstall,
  startSession,
} from '../../src/store/session/sessionThunks';

/** Leaves the storage of `services` as a sign-in during an earlier launch does. */
export const storeSession = async (
  services: AppServices,
  session: SignIn,
): Promise<void> => {
  const {store, persistor} = createAppStore(services);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await store.dispatch(clearKeystoreAfterReinstall());
  await store.dispatch(startSession(session));
  await persistor.flush();
  persistor.pause();
};
