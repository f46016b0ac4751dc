import {expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState, type PropsWithChildren} from 'react';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ActionMenu} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {DatePicker} from 'components/DatePicker';
import {Dialog} from 'components/Dialog';
import {NumberField} from 'components/NumberField';
import {ReasonDialog} from 'components/ReasonDialog';
import {Table} from 'components/Table';
import {I18nProvider} from 'i18n';
import {ThemeProvider} from 'theme';

jest.useFakeTimers();

const METRICS = {
  frame: {x: 0, y: 0, width: 360, height: 640},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

function Providers({children}: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <ThemeProvider>
        <I18nProvider language="en">{children}</I18nProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const RENDER_OPTIONS = {wrapper: Providers};

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
}

function MarkField() {
  const [value, setValue] = useState<number | null>(null);
  return (
    <NumberField
      label="E1"
      format="mark"
      hint={`value=${value}`}
      value={value}
      onChange={setValue}
    />
  );
}

test('Save stays disabled while the reason is blank', () => {
  render(
    <ReasonDialog title="Unlock" onConfirm={jest.fn()} onClose={jest.fn()} />,
    RENDER_OPTIONS,
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  expect(
    screen.queryByRole('button', {name: 'Save', disabled: true}),
  ).not.toBeNull();
});

test('a common reason takes one tap', () => {
  const onConfirm = jest.fn();
  render(
    <ReasonDialog
      title="Unlock"
      commonReasons={['Wrong value']}
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
    RENDER_OPTIONS,
  );
  fireEvent.press(screen.getByRole('radio', {name: 'Wrong value'}));
  pressButton('Save');
  expect(onConfirm).toHaveBeenCalledWith('Wrong value');
});

test('the back button closes a dirty dialog only after confirmation', () => {
  const onClose = jest.fn();
  render(<Dialog title="Edit" isDirty onClose={onClose} />, RENDER_OPTIONS);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).not.toHaveBeenCalled();
  pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS a menu action runs after the menu is dismissed', () => {
  const onPress = jest.fn();
  render(
    <ActionMenu title="Anna" actions={[{label: 'Edit', onPress}]} />,
    RENDER_OPTIONS,
  );
  pressButton('More actions: Anna');
  pressButton('Edit');
  expect(onPress).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('on iOS a menu inside a dialog runs its action without a second modal', () => {
  const onPress = jest.fn();
  render(
    <Dialog title="Squad" onClose={jest.fn()}>
      <ActionMenu title="Anna" actions={[{label: 'Edit', onPress}]} />
    </Dialog>,
    RENDER_OPTIONS,
  );
  pressButton('More actions: Anna');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  pressButton('Edit');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a loading button reports that it is busy', () => {
  render(
    <Button label="Send" variant="primary" isLoading onPress={jest.fn()} />,
    RENDER_OPTIONS,
  );
  expect(
    screen.queryByRole('button', {name: 'Send', busy: true}),
  ).not.toBeNull();
});

test('a mark typed with a comma is parsed to thousandths', () => {
  render(<MarkField />, RENDER_OPTIONS);
  fireEvent.changeText(screen.getByLabelText('E1'), '1,5');
  expect(screen.queryByText('value=1500')).not.toBeNull();
});

test('the calendar returns a plain date', () => {
  const onChange = jest.fn();
  render(
    <DatePicker label="First day" value="2028-01-31" onChange={onChange} />,
    RENDER_OPTIONS,
  );
  pressButton(/First day/);
  pressButton('Next month');
  fireEvent.press(screen.getByRole('radio', {name: '29 Feb 2028'}));
  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

test('a table renders only the rows that changed', () => {
  const renderCell = jest.fn(row => row.total);
  const columns = [{key: 'total', title: 'Total', width: 80, renderCell}];
  const createTable = rows => (
    <Table
      layout="plain"
      label="Totals"
      data={rows}
      keyExtractor={row => row.id}
      columns={columns}
    />
  );
  const unchangedRow = {id: 'a', total: 3};
  render(createTable([unchangedRow, {id: 'b', total: 1}]), RENDER_OPTIONS);
  renderCell.mockClear();
  screen.rerender(createTable([unchangedRow, {id: 'b', total: 2}]));
  expect(renderCell.mock.calls).toEqual([[{id: 'b', total: 2}, 1]]);
});
