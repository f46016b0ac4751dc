import {MAX_FILE_BYTES, type StartListSource} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {AppError} from 'repositories/AppError';
import {useSceneNavigation} from 'scenes/routes';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';
import type {FinishedImport, LoadedList} from './types';

interface Upload {
  name: string;
  sizeBytes: number | null;
  readSource(): Promise<StartListSource>;
}

export interface StartListImportViewModel {
  competitionName: string;
  pastedText: string;
  /** From 0 to 1 while a list is uploaded and read, otherwise null. */
  uploadProgress: number | null;
  errorMessage: string | undefined;
  list: LoadedList | undefined;
  /** Set after an import that left out invalid rows. */
  finishedImport: FinishedImport | null;
  setPastedText(text: string): void;
  readFile(): Promise<void>;
  readPastedText(): void;
  finishImport(result: FinishedImport): void;
  resetImport(): void;
  showStartList(): void;
}

function createUnreadableError({message}: Error): AppError {
  return new AppError({code: 'FILE_UNREADABLE', message});
}

export function useStartListImportViewModel(): StartListImportViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {repositories} = useClient();
  const {pickFile} = useDevice();
  const {competition} = useProgram();
  const navigation = useSceneNavigation();
  const [pastedText, setPastedText] = useState('');
  const [uploadProgress, setUploadProgress] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const [finishedImport, setFinishedImport] = useState<FinishedImport | null>(
    null,
  );
  const params = {competitionId: competition.id};

  async function uploadList({
    name,
    sizeBytes,
    readSource,
  }: Upload): Promise<LoadedList> {
    if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
      throw new AppError({
        code: 'FILE_TOO_LARGE',
        message: `sizeBytes is ${sizeBytes}`,
      });
    }
    const sheets = await repositories.imports.readStartList({
      params,
      body: await readSource().catch((cause: Error) => {
        throw createUnreadableError(cause);
      }),
      onUploadProgress: ({progress = 0}) => setUploadProgress(progress),
    });
    return {importId: createUuid(), name, sheets};
  }

  const upload = useMutation({
    mutationFn: uploadList,
    onMutate: () => {
      setError(null);
      setUploadProgress(0);
    },
    onError: uploadError => setError(uploadError),
  });

  async function readFile(): Promise<void> {
    const file = await pickFile().catch((cause: Error) =>
      setError(createUnreadableError(cause)),
    );
    if (file) {
      upload.mutate({
        ...file,
        readSource: async () => ({fileBase64: await file.readBase64()}),
      });
    }
  }

  function showStartList(): void {
    navigation.popTo('CompetitionDetail', {...params, tab: 'start-list'});
  }

  function finishImport(result: FinishedImport): void {
    if (result.errors.length > 0) {
      setFinishedImport(result);
      return;
    }
    showToast(
      t('startListImport.result.imported', {count: result.gymnastCount}),
    );
    if (navigation.isFocused()) {
      showStartList();
    }
  }

  return {
    competitionName: competition.name,
    pastedText,
    uploadProgress: upload.isPending ? uploadProgress : null,
    errorMessage: useErrorMessage(error),
    list: upload.data,
    finishedImport,
    setPastedText,
    readFile,
    readPastedText: () =>
      upload.mutate({
        name: t('startListImport.source.pastedName'),
        sizeBytes: pastedText.length,
        readSource: async () => ({text: pastedText}),
      }),
    finishImport,
    resetImport: () => {
      upload.reset();
      setFinishedImport(null);
    },
    showStartList,
  };
}
