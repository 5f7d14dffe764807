const VALID_KEY = /^[\w.-]+$/;
const VALUE_CHARS = 2048;

/** The secure store over a Map-like shelf, as strict as the strictest phone. */
export default function createSecrets(shelf = new Map()) {
  function checked(key) {
    if (!VALID_KEY.test(key)) {
      throw new Error("Invalid key provided to SecureStore.");
    }
    return key;
  }

  return {
    get: async (key) => shelf.get(checked(key)) ?? null,
    async set(key, value) {
      if (value.length > VALUE_CHARS)
        throw new Error("The value is too large.");
      shelf.set(checked(key), value);
    },
    async remove(key) {
      shelf.delete(checked(key));
    },
  };
}
