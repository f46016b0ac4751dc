import {joinDetails} from '@chalkmark/terms';
import type {ComponentType, ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {TabLayout} from 'components/TabLayout';
import {useTranslation} from 'i18n';
import {COMPETITION_TABS, type SceneProps} from 'scenes/routes';
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {useTheme} from 'theme';
import {AnonymiseDialog} from './AnonymiseDialog';
import {CloseDialog} from './close';
import {CompetitionMenu} from './CompetitionMenu';
import {CompetitionStatusPanel} from './CompetitionStatusPanel';
import {DeleteCompetitionDialog} from './DeleteCompetitionDialog';
import type {CompetitionDialogProps} from './dialogProps';
import {EditCompetitionDialog} from './EditCompetitionDialog';
import {GoLiveDialog} from './go-live';
import {NextStepButton} from './NextStepButton';
import {ReopenDialog} from './ReopenDialog';
import {TAB_DEFINITIONS} from './tabs';
import {
  useCompetitionDetailViewModel,
  type CompetitionDialogName,
} from './useCompetitionDetailViewModel';

const DIALOGS: Record<
  CompetitionDialogName,
  ComponentType<CompetitionDialogProps>
> = {
  edit: EditCompetitionDialog,
  delete: DeleteCompetitionDialog,
  goLive: GoLiveDialog,
  close: CloseDialog,
  reopen: ReopenDialog,
  anonymise: AnonymiseDialog,
};

export function CompetitionDetailScene(
  props: SceneProps<'CompetitionDetail'>,
): ReactElement {
  const {t, formatDateRange} = useTranslation();
  const {isWide} = useTheme();
  const viewModel = useCompetitionDetailViewModel(props);
  const {competition, tab, nextStep, openTab, openDialog} = viewModel;
  const {Content} = TAB_DEFINITIONS[tab];
  const ActiveDialog = viewModel.dialogName && DIALOGS[viewModel.dialogName];
  const dateRange = formatDateRange(competition.startDate, competition.endDate);
  const statusPanel = (
    <CompetitionStatusPanel
      competition={competition}
      isStatusChangeDue={viewModel.isStatusChangeDue}
      openDialog={openDialog}
    />
  );
  const nextTab = nextStep === 'passwords' ? 'access' : nextStep;
  const nextStepButton = nextStep && nextTab && (
    <NextStepButton
      step={nextStep}
      onPress={nextTab === tab ? undefined : () => openTab(nextTab)}
    />
  );
  return (
    <Screen
      layout="fill"
      width="wide"
      header={
        <>
          <LiveHeader
            title={competition.name}
            subtitle={joinDetails(dateRange, competition.venue)}
            actions={
              <CompetitionMenu
                competition={competition}
                openDialog={openDialog}
              />
            }
          />
          {!isWide && statusPanel}
        </>
      }
      footer={!isWide && nextTab !== tab && nextStepButton}>
      <TabLayout
        label={t('competitions.tabsLabel')}
        tabs={COMPETITION_TABS.map(value => ({
          value,
          label: t(`competitions.tabs.${value}`),
          hint: t(`competitions.tabHints.${value}`),
          icon: TAB_DEFINITIONS[value].icon,
          badgeCount: viewModel.badgeCounts[value],
        }))}
        value={tab}
        onChange={openTab}
        sidebarHeader={
          <>
            {statusPanel}
            {nextStepButton}
          </>
        }>
        <Content />
      </TabLayout>
      {ActiveDialog && (
        <ActiveDialog onClose={viewModel.closeDialog} onOpenTab={openTab} />
      )}
    </Screen>
  );
}
