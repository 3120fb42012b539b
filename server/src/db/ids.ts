/**
 * An id that sorts after every earlier one, so new rows share pages in each index and a bulk write
 * touches few. It gives away when it was made, so it is never a secret.
 */
export { uuidv7 as newId } from 'uuidv7';
