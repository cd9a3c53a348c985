export const CATEGORY_ROUTES = {
  LIST: 'Categories',
  FORM: 'CategoryForm',
  MERGE: 'MergeCategory',
  STARTERS: 'StarterCategories',
};
