import type {createStore} from 'jotai/vanilla';

/** One store serves both React roots and the services. */
export type Store = ReturnType<typeof createStore>;
