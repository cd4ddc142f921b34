export type SearchScreenParams = {
  Search: undefined;
};
