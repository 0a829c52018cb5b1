export { RedirectHome as default } from '../components/RedirectHome';
