import type {FileContent} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import {useAppSelector} from 'data/redux/store';
import {useTranslation, type Language} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {AppError} from 'repositories/AppError';
import type {Repositories} from 'repositories/createRepositories';
import {useClient} from 'services/ClientProvider';
import {formatError} from './useErrorMessage';

/** Requests one file from the server. */
export type FileRequest = (context: {
  repositories: Repositories;
  language: Language;
  serverUrl: string;
}) => Promise<FileContent>;

export interface FileExport {
  shareFile(request: FileRequest, onSuccess?: () => void): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** Fetches a file and opens the share sheet on a phone, or downloads it in a browser. */
export function useFileExport(): FileExport {
  const {repositories} = useClient();
  const device = useDevice();
  const {t, language} = useTranslation();
  const serverUrl = useAppSelector(state => state.profile.serverUrl);
  const {mutate, isPending, error} = useMutation({
    mutationFn: async (request: FileRequest) =>
      device.shareFile(await request({repositories, language, serverUrl})),
  });
  const errorMessage =
    error instanceof AppError
      ? formatError(t, error)
      : t('exports.shareFailed');
  return {
    shareFile: (request, onSuccess) => mutate(request, {onSuccess}),
    isPending,
    errorMessage: error ? errorMessage : undefined,
  };
}
