/** The settable state of one stand-in. The dev panel and tests both change it. */
interface Control<State extends object> {
  get(): State;
  set(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

/** Changes to each control's initial state, by control name. */
export type ControlStates = Record<string, object>;

export interface ControlRegistry {
  /** `initialState` must be JSON-serializable. */
  create<State extends object>(
    name: string,
    initialState: State,
  ): Control<State>;
  get<State extends object>(name: string): Control<State>;
}

export function createControlRegistry(
  savedStates: ControlStates = {},
  onChange?: (states: ControlStates) => void,
): ControlRegistry {
  const states = { ...savedStates };
  const controls = new Map<string, unknown>();

  return {
    create<State extends object>(name: string, initialState: State) {
      const listeners = new Set<() => void>();
      let state: State = { ...initialState, ...states[name] };
      const control: Control<State> = {
        get: () => state,
        set(changes) {
          state = { ...state, ...changes };
          states[name] = { ...states[name], ...changes };
          onChange?.(states);
          listeners.forEach(listener => listener());
        },
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      };
      controls.set(name, control);
      return control;
    },
    get<State extends object>(name: string) {
      if (!controls.has(name)) {
        throw new Error(`Unknown control name "${name}"`);
      }
      return controls.get(name) as Control<State>;
    },
  };
}
