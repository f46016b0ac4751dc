import type {IssuedPass} from '@chalkmark/contract';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {Button, type ButtonProps} from 'components/Button';
import {ErrorBanner} from 'components/ErrorBanner';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useFileExport, type FileRequest} from './useFileExport';

type ExportButtonProps = Omit<ButtonProps, 'onPress'>;

/** Shows its own error, because it is used in dialogs, which cover toasts. */
function ExportButton({
  request,
  ...buttonProps
}: ExportButtonProps & {request: FileRequest}): ReactElement {
  const {shareFile, isPending, errorMessage} = useFileExport();
  return (
    <Stack gap="sm">
      <Button
        {...buttonProps}
        isLoading={isPending}
        onPress={() => shareFile(request)}
      />
      <ErrorBanner message={errorMessage} />
    </Stack>
  );
}

/** Shares a whole competition's results as XLSX, the spreadsheet format that also holds the teams. */
export function ExportResultsButton({
  competitionId,
  ...buttonProps
}: Partial<ExportButtonProps> & {competitionId: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <ExportButton
      icon={Share}
      label={t('exports.exportResults')}
      {...buttonProps}
      request={({repositories, language}) =>
        repositories.exports.exportResults({
          params: {competitionId},
          query: {language, format: 'xlsx'},
        })
      }
    />
  );
}

export function PassSlipsButton({
  competitionId,
  passes,
  ...buttonProps
}: Partial<ExportButtonProps> & {
  competitionId: string;
  passes: Pick<IssuedPass, 'id' | 'password'>[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ExportButton
      icon={Printer}
      label={t('exports.printPassSlips')}
      {...buttonProps}
      request={({repositories, language, serverUrl}) =>
        repositories.exports.exportPassSlips({
          params: {competitionId},
          body: {language, serverUrl, passes},
        })
      }
    />
  );
}
