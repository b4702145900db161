import { SearchScreen } from './SearchScreen';

export const SEARCH_SCREENS = { Search: SearchScreen };
