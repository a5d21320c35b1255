import * as idb from 'idb-keyval';

/** The async-storage 3 interface on IndexedDB. Each call is one transaction. */
export const createFakeDatabase = (storageName) => {
  const store = idb.createStore(`${storageName}_database`, 'entries');
  return {
    getAllKeys: () => idb.keys(store),
    getMany: async (keys) => {
      const values = await idb.getMany(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => idb.setMany(Object.entries(entries), store),
    removeMany: (keys) => idb.delMany(keys, store),
  };
};
