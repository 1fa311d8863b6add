export {default} from './ContactScreen';
