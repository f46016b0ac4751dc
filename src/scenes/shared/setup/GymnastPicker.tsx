import type {Gymnast} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {union, without} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Checkbox} from 'components/Checkbox';
import {Row} from 'components/Row';
import {SearchField} from 'components/SearchField';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {searchGymnasts} from 'scenes/shared/forms/searchGymnasts';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

const MAX_LISTED_COUNT = 40;

interface GymnastPickerProps {
  gymnasts: readonly Gymnast[];
  value: readonly string[];
  onChange: (gymnastIds: string[]) => void;
  /** Returns the squad or team that the gymnast would leave. */
  getGroupName: (gymnast: Gymnast) => string | undefined;
}

export function GymnastPicker({
  gymnasts,
  value,
  onChange,
  getGroupName,
}: GymnastPickerProps): ReactElement {
  const {t} = useTranslation();
  const {categoriesById} = useProgram();
  const [query, setQuery] = useState('');
  const matches = searchGymnasts(gymnasts, query);
  const listedGymnasts = matches.slice(0, MAX_LISTED_COUNT);
  return (
    <Stack gap="xs">
      <SearchField
        label={t('setup.searchGymnasts')}
        value={query}
        onChange={setQuery}
      />
      <Row justify="space-between" canWrap>
        <Text variant="label" tone="secondary">
          {t('setup.selectedCount', {count: value.length})}
        </Text>
        <Button
          isCompact
          variant="ghost"
          label={t('setup.selectListed')}
          isDisabled={matches.length === 0}
          onPress={() =>
            onChange(
              union(
                value,
                listedGymnasts.map(gymnast => gymnast.id),
              ),
            )
          }
        />
      </Row>
      {listedGymnasts.map(gymnast => (
        <Checkbox
          key={gymnast.id}
          label={formatGymnastLabel(t, gymnast)}
          hint={joinDetails(
            gymnast.clubName,
            categoriesById.get(gymnast.categoryId)?.name,
            getGroupName(gymnast),
          )}
          value={value.includes(gymnast.id)}
          onChange={isChecked =>
            onChange(
              isChecked ? [...value, gymnast.id] : without(value, gymnast.id),
            )
          }
        />
      ))}
      {matches.length === 0 && (
        <Text tone="secondary">
          {t(query ? 'common.select.noMatches' : 'setup.noCandidates')}
        </Text>
      )}
      {matches.length > MAX_LISTED_COUNT && (
        <Text tone="secondary">
          {t('common.select.moreMatches', {
            count: matches.length - MAX_LISTED_COUNT,
          })}
        </Text>
      )}
    </Stack>
  );
}
