import { customAlphabet } from 'nanoid/non-secure';

/** Safe as a file name and inside a storage key. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);
