import { createStore } from 'zustand';

function omitKey(object, key) {
  const { [key]: omitted, ...rest } = object;
  return rest;
}

/**
 * The state of one open entry editor. Each field selects its own input and error, so a change
 * renders no other field. inputs, errors and repeatedInputs are keyed by module ID.
 * @param {object} initialState
 * @param {string} initialState.templateVersionId
 * @param {object[]} initialState.modules The described modules, in display order.
 * @param {object} initialState.inputs
 * @param {string} initialState.note
 * @param {boolean} initialState.hasDraft
 */
export function createEntryFormStore(initialState) {
  return createStore((set) => ({
    ...initialState,
    errors: {},
    repeatedInputs: {},
    /** The translation key of the reason why the last save was refused, until the next answer. */
    refusalKey: null,
    /** True from the start of a save, discard or deletion, unless that write fails. */
    isClosing: false,

    setInput: (moduleId, input) =>
      set((state) => ({
        inputs: { ...state.inputs, [moduleId]: input },
        errors: omitKey(state.errors, moduleId),
        repeatedInputs: omitKey(state.repeatedInputs, moduleId),
        refusalKey: null,
      })),

    setError: (moduleId, error) =>
      set((state) => ({ errors: { ...state.errors, [moduleId]: error } })),

    setNote: (note) => set({ note }),

    addRepeatedInputs: (repeatedInputs) =>
      set((state) => ({
        inputs: { ...state.inputs, ...repeatedInputs },
        repeatedInputs: { ...state.repeatedInputs, ...repeatedInputs },
        refusalKey: null,
      })),

    addModules: (templateVersionId, modules) =>
      set((state) => ({ templateVersionId, modules: [...state.modules, ...modules] })),
  }));
}
