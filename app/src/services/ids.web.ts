// Browsers offer `randomUUID` only on https, and a studio's Wi-Fi has none.
export { v4 as newId } from 'uuid';
