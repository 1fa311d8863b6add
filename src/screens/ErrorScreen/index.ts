export {default} from './ErrorScreen';
