export function createFakeAuthenticator() {
  const prompts = [];
  let isAvailable = true;
  let result = 'success';
  return {
    isAvailable: async () => isAvailable,
    async authenticate(prompt) {
      prompts.push(prompt);
      if (result instanceof Error) throw result;
      return result;
    },

    prompts,
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    /** @param {'success' | 'cancelled' | 'failed' | Error} nextResult An Error is thrown. */
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
