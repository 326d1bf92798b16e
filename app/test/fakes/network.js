import { emit, lasting, listen } from './lasting';

const state = lasting('network', () => ({ online: true, settings: {} }));

/** Changes what the app is told. It does not cut real requests. */
export const network = Object.assign(state, {
  setOnline(online) {
    state.online = online;
    return emit(state, { isConnected: online });
  },
});

export const library = {
  default: {
    configure: settings => Object.assign(state.settings, settings),
    addEventListener(listener) {
      listener({ isConnected: state.online });
      return listen(state, listener);
    },
  },
};
