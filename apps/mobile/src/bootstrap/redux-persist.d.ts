import type { Reducer } from '@reduxjs/toolkit';

declare module 'redux-persist/es/types' {
  // oxlint-disable-next-line no-unused-vars -- Merged declarations need the same type parameter.
  interface PersistConfig<S> {
    /** Supported by redux-persist 6, but absent from its types. */
    deserialize?: false;
  }
}

declare module 'redux-persist' {
  /** The state without the library's private `_persist` field. */
  export function persistReducer<State>(
    config: PersistConfig<State>,
    reducer: Reducer<State>,
  ): Reducer<State>;
}
