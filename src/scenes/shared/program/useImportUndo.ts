import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {useProgramMutation} from './useProgramMutation';

interface ImportUndo {
  undoImport(importId: string): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

export function useImportUndo(onUndone: () => void): ImportUndo {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {submit, isPending, errorMessage} = useProgramMutation();
  return {
    undoImport: importId =>
      submit(
        ({repositories, competitionId}) =>
          repositories.imports.undoImport({params: {competitionId, importId}}),
        () => {
          onUndone();
          showToast(t('startList.imports.undone'));
        },
      ),
    isPending,
    errorMessage,
  };
}
