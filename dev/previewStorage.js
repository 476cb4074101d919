/** The browser's local storage, with a switch that makes writes fail. */
export const previewStorage = {
  isFull: false,

  getItem: async (key) => localStorage.getItem(key),
  removeItem: async (key) => localStorage.removeItem(key),
  async setItem(key, value) {
    if (previewStorage.isFull)
      throw new Error(`The preview controls refused the write of key "${key}"`);
    localStorage.setItem(key, value);
  },
};
