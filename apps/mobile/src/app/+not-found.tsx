export { UnknownLinkScreen as default } from '../features/shell/UnknownLinkScreen';
