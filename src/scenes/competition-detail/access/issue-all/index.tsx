import {FIELDS} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Dialog} from 'components/Dialog';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {PanelDialog} from 'scenes/shared/setup/PanelDialog';
import {CategoryRestriction} from '../CategoryRestriction';
import {useIssueAllViewModel} from './useIssueAllViewModel';

const PANEL_SIZE_OPTIONS = FIELDS.map((_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function IssueAllDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {
    options,
    changeOptions,
    previewRows,
    passCount,
    hasSurplusEFields,
    isPanelDialogOpen,
    setIsPanelDialogOpen,
    mutation,
    issuePasses,
  } = useIssueAllViewModel(onClose);
  return (
    <Dialog
      title={t('passes.issueAll.action')}
      error={mutation.errorMessage}
      primaryAction={{
        label: t('passes.issueAll.submit', {count: passCount}),
        isDisabled: passCount === 0,
        isLoading: mutation.isPending,
        onPress: issuePasses,
      }}
      onClose={onClose}>
      <SegmentedControl
        label={t('passes.issueAll.panelSize')}
        hint={t('passes.issueAll.panelSizeHint')}
        options={PANEL_SIZE_OPTIONS}
        value={options.panelSize}
        onChange={panelSize => changeOptions({panelSize})}
      />
      {hasSurplusEFields && (
        <Banner
          message={t('passes.issueAll.surplusEFields')}
          action={{
            label: t('panels.editAllPanels'),
            onPress: () => setIsPanelDialogOpen(true),
          }}
        />
      )}
      <CategoryRestriction
        value={options.categoryIds}
        onChange={categoryIds => changeOptions({categoryIds})}
      />
      <Card gap="sm">
        {passCount === 0 && (
          <Text tone="neutral">{t('passes.issueAll.nothingMissing')}</Text>
        )}
        {previewRows.map(({key, title, description}) => (
          <Stack key={key} gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </Stack>
        ))}
      </Card>
      {isPanelDialogOpen && (
        <PanelDialog
          apparatus={null}
          initialCategoryId={options.categoryIds?.[0] ?? null}
          onClose={() => setIsPanelDialogOpen(false)}
        />
      )}
    </Dialog>
  );
}
