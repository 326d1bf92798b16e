import { emit, lasting, listen } from './lasting';

const state = lasting('appState', () => ({ current: 'active' }));

export const appState = {
  /** 'active', 'inactive' or 'background'. */
  set(next) {
    state.current = next;
    return emit(state, next);
  },
};

export const library = {
  default: {
    isAvailable: true,
    get currentState() {
      return state.current;
    },
    addEventListener: (type, listener) => ({
      remove: type === 'change' ? listen(state, listener) : () => {},
    }),
  },
};
