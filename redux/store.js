import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import messageQueueSlice from './messageQueueSlice';
import preferencesSlice from './preferencesSlice';
import sessionSlice from './sessionSlice';

const persistConfig = {
  key: 'root',
  // Renaming or reshaping stored state needs a higher version and a `migrate`.
  version: 1,
  storage: AsyncStorage,
  // A field added in a later release gets its initial value.
  stateReconciler: autoMergeLevel2,
  // The default gives up on slow storage, and then overwrites it.
  timeout: 0,
};

/** Thunks receive `adapters` as their third argument. */
export default function createStore(adapters) {
  const store = configureStore({
    reducer: persistReducer(
      persistConfig,
      combineSlices(sessionSlice, preferencesSlice, messageQueueSlice),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        serializableCheck: { ignoredActions: [PERSIST] },
      }),
  });
  const rehydration = new Promise(resolve => {
    persistStore(store, null, resolve);
  });
  return { store, rehydration };
}
