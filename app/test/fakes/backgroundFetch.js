import { emit, lasting, listen } from './lasting';

const state = lasting('backgroundFetch', () => ({
  finished: [],
  headlessTask: null,
}));

export const backgroundFetch = Object.assign(state, {
  /** The system gives the app a turn. Resolves when the app's task ends. */
  run: (taskId = 'fetch') => emit(state, taskId),
});

export const library = {
  default: {
    NETWORK_TYPE_ANY: 1,
    configure: async (_config, onTurn) => listen(state, onTurn),
    registerHeadlessTask: task => (state.headlessTask = task),
    finish: taskId => state.finished.push(taskId),
  },
};
