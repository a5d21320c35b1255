import { refreshWidget } from './features/widget/widgetThunks';

/** Connects the tasks that the OS can start, with or without a screen, to the runtime's store. */
export const registerBackgroundTasks = ({ services, store, loadStoredState }) => {
  const dispatchWhenLoaded = async (thunk) => {
    if (await loadStoredState()) {
      await store.dispatch(thunk);
    }
  };

  services.widget.registerTask(() => dispatchWhenLoaded(refreshWidget()));
};
