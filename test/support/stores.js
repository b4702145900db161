const stores = new Set();

/** zustand's create, which also registers the store for resetStores. */
export function mockCreateStore(initializer) {
  const store = jest.requireActual('zustand').create(initializer);
  stores.add(store);
  return store;
}

/** Stores are module state, which would otherwise outlive a test or a simulated process. */
export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
