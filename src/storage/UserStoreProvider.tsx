import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useServices } from '@/services';
import { UserStore } from './UserStore';

interface UserStoreContextValue {
  store: UserStore;
  resetStore: () => void;
}

const UserStoreContext = createContext<UserStoreContextValue | null>(null);

export function UserStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { userStorage } = useServices();
  const [store, setStore] = useState(() => new UserStore(userStorage));

  const value = useMemo(() => {
    function resetStore(): void {
      store.eraseRecords();
      setStore(new UserStore(userStorage));
    }
    return { store, resetStore };
  }, [store, userStorage]);

  return <UserStoreContext value={value}>{children}</UserStoreContext>;
}

function useUserStoreContext(): UserStoreContextValue {
  const value = useContext(UserStoreContext);
  if (value === null) throw new Error('useUserStore requires a UserStoreProvider');
  return value;
}

export function useUserStore(): UserStore {
  return useUserStoreContext().store;
}

/** Returns a function that deletes every user record and issues a new device ID. */
export function useResetUserStore(): () => void {
  return useUserStoreContext().resetStore;
}
