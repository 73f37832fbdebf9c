export { useAssociation } from './useAssociation';
