import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device APIs that the entry point handed in; see adapters/. */
export default function useAdapters() {
  return useContext(AdaptersContext);
}
