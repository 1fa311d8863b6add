export {default} from './SetupScreen';
