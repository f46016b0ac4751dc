import type {ReactElement} from 'react';
import {ScrollArea} from 'components/ScrollArea';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {ApparatusSection} from './ApparatusSection';
import {ApparatusSetChooser} from './ApparatusSetChooser';
import {PanelsDialogs} from './PanelsDialogs';
import {SetupLinks} from './SetupLinks';
import {usePanelsViewModel} from './usePanelsViewModel';

export function PanelsTab(): ReactElement {
  const {apparatus} = useProgram();
  const viewModel = usePanelsViewModel();
  return (
    <ScrollArea>
      {apparatus.length === 0 ? (
        <ApparatusSetChooser viewModel={viewModel} />
      ) : (
        <ApparatusSection viewModel={viewModel} />
      )}
      <SetupLinks />
      <PanelsDialogs viewModel={viewModel} />
    </ScrollArea>
  );
}
