import type {Apparatus, Category} from '@chalkmark/contract';
import {countBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

export type CategoriesDialog =
  | {type: 'add' | 'reorder'}
  | {
      type: 'rename' | 'rules' | 'apparatus' | 'merge' | 'split' | 'delete';
      category: Category;
    }
  | {type: 'panel'; category: Category; apparatus: Apparatus};

export interface CategoryOverview {
  category: Category;
  gymnastCount: number;
}

interface CategoriesViewModel {
  overviews: CategoryOverview[];
  dialog: CategoriesDialog | null;
  setDialog(dialog: CategoriesDialog | null): void;
}

export function useCategoriesViewModel(): CategoriesViewModel {
  const {categories, gymnasts} = useProgram();
  const [dialog, setDialog] = useState<CategoriesDialog | null>(null);
  const overviews = useMemo(() => {
    const gymnastCounts = countBy(gymnasts, gymnast => gymnast.categoryId);
    return categories.map(category => ({
      category,
      gymnastCount: gymnastCounts[category.id] ?? 0,
    }));
  }, [categories, gymnasts]);
  return {overviews, dialog, setDialog};
}
