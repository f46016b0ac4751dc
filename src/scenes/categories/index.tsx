export function CategoriesScene(): null {
  return null;
}
