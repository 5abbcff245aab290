/** The preview keeps both of the phone's stores in localStorage, each under its own prefix. */
export const STORAGE_PREFIX = 'storage:'
export const SECURE_STORAGE_PREFIX = 'secure-storage:'
