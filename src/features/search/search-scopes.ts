import type { SearchScope } from '@/core/search/search-service';

interface ScopeTexts {
  readonly label: string;
  readonly placeholder: string;
  readonly introduction: string;
  readonly noMatchMessage: string;
  /** The button that switches to this scope after the other one found nothing. */
  readonly switchLabel: string;
}

export const SEARCH_SCOPES: readonly SearchScope[] = ['titles', 'text'];

export const SCOPE_TEXTS: Readonly<Record<SearchScope, ScopeTexts>> = {
  titles: {
    label: 'Titles & tags',
    placeholder: 'Title, tag or category',
    introduction: 'Type two or more letters of a title, a tag or a category.',
    noMatchMessage:
      'No title, tag or category has these words. Protected entries match by category only.',
    switchLabel: 'Search titles & tags',
  },
  text: {
    label: 'In the text',
    placeholder: 'Words you wrote',
    introduction: 'Type two or more letters of anything you wrote in an entry or on its canvas.',
    noMatchMessage: 'No entry’s text has these words. Protected entries aren’t searched.',
    switchLabel: 'Search in the text',
  },
};
