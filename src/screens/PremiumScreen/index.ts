export {default} from './PremiumScreen';
