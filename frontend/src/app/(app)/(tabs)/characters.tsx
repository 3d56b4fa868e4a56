export { CharactersScreen as default } from '@/features/ocs/CharactersScreen';
