export { HotlineCard } from './components/HotlineCard';
