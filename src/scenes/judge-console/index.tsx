import {useIsFocused} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionMenu} from 'components/ActionMenu';
import {EmptyState} from 'components/EmptyState';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {SearchField} from 'components/SearchField';
import {useTranslation} from 'i18n';
import {MarkEntryPanel} from 'scenes/mark-entry/MarkEntryPanel';
import {useSceneNavigation} from 'scenes/routes';
import {JudgeHeader} from 'scenes/shared/judging/JudgeHeader';
import {
  JudgingProvider,
  useJudging,
} from 'scenes/shared/judging/JudgingProvider';
import {useStyles, useTheme} from 'theme';
import {ConsoleNotice} from './ConsoleNotice';
import {NextStep} from './NextStep';
import {RotationButton} from './RotationButton';
import {StartOrderList} from './StartOrderList';
import {createStyles} from './styles';
import {
  useJudgeConsoleViewModel,
  type JudgeConsoleViewModel,
} from './useJudgeConsoleViewModel';

function ConsoleMenu(): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {label, competitionId} = useJudging().pass;
  return (
    <ActionMenu
      title={label}
      label={t('console.menu')}
      actions={[
        {
          label: t('console.rankings'),
          icon: Trophy,
          onPress: () => navigation.navigate('Rankings', {competitionId}),
        },
        {
          label: t('markQueue.title'),
          icon: Clock,
          onPress: () => navigation.navigate('MarkQueue'),
        },
        {
          label: t('shared.settings'),
          icon: Settings,
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    />
  );
}

function ListPane({
  viewModel,
}: {
  viewModel: JudgeConsoleViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {schedule} = useJudging();
  const {isSearching, isSplit, openSlot, rotation, selectedSlot, slots} =
    viewModel;
  const isSideBySide = useTheme().isLandscapePhone && !isSplit;
  return (
    <View style={[styles.listPane, isSideBySide && styles.sideBySide]}>
      <View style={styles.startOrder}>
        <Row>
          <View style={styles.flexible}>
            <SearchField
              label={t('console.search')}
              value={viewModel.searchText}
              onChange={viewModel.setSearchText}
              onSubmitEditing={() =>
                isSearching && slots[0] && openSlot(slots[0])
              }
            />
          </View>
          {schedule.rotations.length > 1 && (
            <RotationButton viewModel={viewModel} />
          )}
        </Row>
        <StartOrderList
          key={isSearching ? 'search' : rotation?.id}
          viewModel={viewModel}
        />
      </View>
      {!isSearching && (
        <View style={[styles.prompts, isSideBySide && styles.sidePrompts]}>
          <ConsoleNotice onOpenSlot={openSlot} />
          {(!isSplit || selectedSlot) && <NextStep viewModel={viewModel} />}
        </View>
      )}
    </View>
  );
}

function KeypadPane({
  viewModel,
}: {
  viewModel: JudgeConsoleViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {getView} = useJudging();
  const {currentSlot, guardRef, openNextSlot, selectedSlot} = viewModel;
  return (
    <View style={styles.keypadPane}>
      {selectedSlot ? (
        <MarkEntryPanel
          key={selectedSlot.id}
          view={getView(selectedSlot)}
          guardRef={guardRef}
          onDone={openNextSlot}
        />
      ) : (
        <EmptyState
          icon={ListChecks}
          title={t(
            currentSlot ? 'console.chooseGymnast' : 'console.endOfRotation',
          )}>
          <NextStep viewModel={viewModel} />
        </EmptyState>
      )}
    </View>
  );
}

function JudgeConsole(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const viewModel = useJudgeConsoleViewModel();
  const {isSplit, rotation} = viewModel;
  return (
    <Screen
      layout="fill"
      width="wide"
      header={<JudgeHeader rotation={rotation} actions={<ConsoleMenu />} />}>
      {rotation ? (
        <View style={styles.panes}>
          {/* On a phone the list costs nothing behind the keypad, and returns scrolled to the next routine. */}
          {(isSplit || isFocused) && <ListPane viewModel={viewModel} />}
          {isSplit && <KeypadPane viewModel={viewModel} />}
        </View>
      ) : (
        <EmptyState
          icon={Users}
          title={t('console.empty.title')}
          message={t('console.empty.message')}
        />
      )}
    </Screen>
  );
}

export function JudgeConsoleScene(): ReactElement {
  return (
    <JudgingProvider>
      <JudgeConsole />
    </JudgingProvider>
  );
}
