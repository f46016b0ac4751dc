import {MAX_REASON_LENGTH} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChipGroup} from 'components/ChipGroup';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {CompetitionHeader} from 'scenes/shared/navigation/CompetitionHeader';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useStyles, useTheme} from 'theme';
import {SlipCard} from './SlipCard';
import {hasTypedMarks} from './slipDraft';
import {SlipForm} from './SlipForm';
import {createStyles} from './styles';
import {UnsavedInputGuard} from './UnsavedInputGuard';
import {usePaperEntryViewModel} from './usePaperEntryViewModel';
import type {SlipFormProps} from './useSlipFormViewModel';

function PaperEntry({
  paperEntry,
  apparatusId,
}: Omit<SlipFormProps, 'routines'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isPhone} = useTheme();
  const {apparatus} = useProgram();
  const routinesQuery = useQuery(useLiveQueries().getRoutines(apparatusId));
  return (
    <View style={styles.columns}>
      <Stack gap="lg" style={styles.mainColumn}>
        <ChipGroup
          label={t('terms.columns.apparatus')}
          isLabelHidden
          isScrollable={isPhone}
          options={toOptions(apparatus)}
          value={apparatusId}
          onChange={paperEntry.selectApparatus}
        />
        {routinesQuery.data ? (
          <SlipForm
            paperEntry={paperEntry}
            apparatusId={apparatusId}
            routines={routinesQuery.data}
          />
        ) : (
          <QueryFallback query={routinesQuery} />
        )}
        <TextField
          label={t('paperEntry.reason')}
          hint={t('common.reason.hint')}
          maxLength={MAX_REASON_LENGTH}
          value={paperEntry.reason}
          error={
            paperEntry.isReasonValid
              ? undefined
              : t('common.validation.required')
          }
          onChange={paperEntry.setReason}
        />
      </Stack>
      <View
        role="region"
        aria-label={t('paperEntry.typed')}
        style={styles.sideColumn}>
        <Section title={t('paperEntry.typed')}>
          <Stack gap="sm">
            {paperEntry.slips.map(slip => (
              <SlipCard
                key={slip.id}
                slip={slip}
                onReview={() => paperEntry.reviewSlip(slip)}
                onDiscard={() => paperEntry.discardSlip(slip.id)}
              />
            ))}
            {paperEntry.slips.length === 0 && (
              <Text tone="secondary">{t('paperEntry.noneTyped')}</Text>
            )}
          </Stack>
        </Section>
      </View>
    </View>
  );
}

export function PaperEntryScene({
  route,
}: SceneProps<'PaperEntry'>): ReactElement {
  const {t} = useTranslation();
  const paperEntry = usePaperEntryViewModel(route.params.apparatusId);
  return (
    <Screen
      width="wide"
      header={<CompetitionHeader title={t('paperEntry.title')} />}>
      {paperEntry.apparatusId ? (
        <PaperEntry
          paperEntry={paperEntry}
          apparatusId={paperEntry.apparatusId}
        />
      ) : (
        <EmptyState icon={LayoutGrid} title={t('progress.noApparatus.title')} />
      )}
      <UnsavedInputGuard isDirty={hasTypedMarks(paperEntry.draft)} />
    </Screen>
  );
}
