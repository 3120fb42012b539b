export { ClientPicker } from './ClientPicker';
export { OnlineButton } from './OnlineButton';
export { LastUpdated, QueryView } from './QueryView';
