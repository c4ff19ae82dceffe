export {PayrollSiteRow} from './ui/PayrollSiteRow';
