import type {FileContent} from '@chalkmark/contract';
import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {v4 as generateUuid} from 'uuid';
import {getExportProgressKey} from 'data/queries/queryKeys';
import {useAppSelector} from 'data/redux/store';
import {useTranslation, type Language} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {AppError} from 'repositories/AppError';
import type {Repositories} from 'repositories/createRepositories';
import {formatError} from 'scenes/shared/formatting/useErrorMessage';
import {useClient} from 'services/ClientProvider';

/** Requests one file from the server. */
export type FileRequest = (context: {
  repositories: Repositories;
  language: Language;
  serverUrl: string;
  /** Send it to receive the export's progress. */
  exportId: string;
}) => Promise<FileContent>;

interface FileExport {
  shareFile(request: FileRequest, onSuccess?: () => void): void;
  isPending: boolean;
  /** Undefined until the server reports progress. */
  percentage: number | undefined;
  errorMessage: string | undefined;
}

/** Fetches a file and opens the share sheet on a phone, or downloads it in a browser. */
export function useFileExport(): FileExport {
  const {repositories} = useClient();
  const device = useDevice();
  const {t, language} = useTranslation();
  const serverUrl = useAppSelector(state => state.profile.serverUrl);
  const {mutate, variables, isPending, error} = useMutation({
    mutationFn: async ({
      request,
      exportId,
    }: {
      request: FileRequest;
      exportId: string;
    }) =>
      device.shareFile(
        await request({repositories, language, serverUrl, exportId}),
      ),
  });
  const {data: percentage} = useQuery<number>({
    queryKey: getExportProgressKey(variables?.exportId),
    queryFn: skipToken,
  });
  const errorMessage =
    error instanceof AppError
      ? formatError(t, error)
      : t('exports.shareFailed');
  return {
    shareFile: (request, onSuccess) =>
      mutate({request, exportId: generateUuid()}, {onSuccess}),
    isPending,
    percentage,
    errorMessage: error ? errorMessage : undefined,
  };
}
